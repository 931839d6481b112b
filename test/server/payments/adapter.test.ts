import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createMovableClock } from '../../../dev/server/clock.ts';
import { ApiError } from '../../../dev/server/wechat-pay/api-error.ts';
import { buildSignatureHeaders } from '../../../dev/server/wechat-pay/signing.ts';
import { startWechatPaySimulator } from '../../../dev/server/wechat-pay/simulator.ts';
import { createWechatPayProvider, wechatPaySettings } from '../../../server/adapters/wechat-pay/index.ts';
import { readSettings } from '../../../server/src/platform/environment.ts';

const clock = createMovableClock();
let simulator;
let provider;

const createProvider = (overrides) =>
  createWechatPayProvider(readSettings(wechatPaySettings, { ...simulator.settings, ...overrides }));
// No server listens in this file.
const setBehaviour = (overrides) => simulator.setBehaviour({ notifications: 'drop', ...overrides });

beforeAll(async () => {
  clock.freeze('2027-01-08T11:00:00.123Z');
  simulator = await startWechatPaySimulator({ clock, getServerUrl: () => '' });
  provider = createProvider({ WECHAT_PAY_TIMEOUT_MS: '30000' });
  setBehaviour();
});
afterEach(() => setBehaviour());
afterAll(() => simulator.close());

const buildOrder = (overrides) => ({
  paymentId: randomUUID(),
  amountFen: 100,
  description: '一元咖啡',
  expiresAt: new Date('2027-01-08T11:10:00.123Z'),
  ...overrides,
});

async function createPaidOrder() {
  const order = buildOrder();
  await simulator.payOrder(await provider.createOrder(order));
  return order;
}

async function getSentRequest(order) {
  return simulator.openCashier(await provider.createOrder(order)).request;
}

describe('orders', () => {
  test('an order is sent with a 32-character number, its amount and its expiry in China time', async () => {
    const order = buildOrder();
    expect(await getSentRequest(order)).toMatchObject({
      out_trade_no: order.paymentId.replaceAll('-', ''),
      amount: { total: 100, currency: 'CNY' },
      time_expire: '2027-01-08T19:10:00+08:00',
    });
  });

  test.each([
    ['长'.repeat(100), '长'.repeat(42)],
    ['Hotpot 🍲', 'Hotpot'],
    ['🍲', 'Expat Social'],
  ])('the description %s fits the documented limits', async (description, expected) => {
    expect((await getSentRequest(buildOrder({ description }))).description).toBe(expected);
  });

  test('a query reports an unpaid order', async () => {
    const order = buildOrder();
    await provider.createOrder(order);
    expect(await provider.queryOrder(order.paymentId)).toEqual({ state: 'unpaid' });
  });

  test('a query reports a paid order with its amount', async () => {
    const { paymentId } = await createPaidOrder();
    expect(await provider.queryOrder(paymentId)).toMatchObject({ state: 'paid', paymentId, amountFen: 100 });
  });

  test('a query reports an unknown order as missing', async () => {
    expect(await provider.queryOrder(randomUUID())).toEqual({ state: 'missing' });
  });

  test('a closed order cannot be paid', async () => {
    const order = buildOrder();
    const launch = await provider.createOrder(order);
    await provider.closeOrder(order.paymentId);
    await expect(simulator.payOrder(launch)).rejects.toMatchObject({ code: 'ORDER_CLOSED' });
  });

  test('a repeated number with another amount is refused', async () => {
    const order = buildOrder();
    await provider.createOrder(order);
    await expect(provider.createOrder({ ...order, amountFen: 1 })).rejects.toMatchObject({
      code: 'OUT_TRADE_NO_USED',
    });
  });

  test('the cashier refuses altered launch parameters', async () => {
    const launch = await provider.createOrder(buildOrder());
    expect(() => simulator.openCashier({ ...launch, nonceStr: 'altered' })).toThrow('launch signature');
  });
});

describe('refunds', () => {
  test('a refund is accepted first and succeeds later', async () => {
    const refund = { ...(await createPaidOrder()), attemptId: randomUUID() };
    expect((await provider.createRefund(refund)).state).toBe('processing');
    expect(await provider.queryRefund(refund.attemptId)).toEqual({
      attemptId: refund.attemptId,
      state: 'succeeded',
    });
  });

  test('a rejected refund is reported as failed with its code', async () => {
    const refund = { ...(await createPaidOrder()), attemptId: randomUUID() };
    setBehaviour({ beforeOperation: () => Promise.reject(new ApiError(403, 'NOT_ENOUGH', 'No balance')) });
    expect(await provider.createRefund(refund)).toMatchObject({ state: 'failed', errorCode: 'NOT_ENOUGH' });
  });

  test('a refused query does not report the refund as failed', async () => {
    setBehaviour({ beforeOperation: () => Promise.reject(new ApiError(403, 'NO_AUTH', 'No permission')) });
    await expect(provider.queryRefund(randomUUID())).rejects.toMatchObject({ code: 'NO_AUTH' });
  });

  test('a refund with an unknown outcome rejects', async () => {
    const refund = { ...(await createPaidOrder()), attemptId: randomUUID() };
    setBehaviour({ api: 'error' });
    await expect(provider.createRefund(refund)).rejects.toMatchObject({ code: 'SYSTEM_ERROR' });
  });
});

describe('transport', () => {
  test('a response with an invalid signature is rejected', async () => {
    const { paymentId } = await createPaidOrder();
    setBehaviour({ api: 'forge' });
    await expect(provider.queryOrder(paymentId)).rejects.toMatchObject({
      code: 'EV3_RES_HEADER_SIGNATURE_DIGEST',
    });
  });

  test('a stalled request times out', async () => {
    setBehaviour({ api: 'stall' });
    const query = createProvider({ WECHAT_PAY_TIMEOUT_MS: '100' }).queryOrder(randomUUID());
    await expect(query).rejects.toMatchObject({ code: 'ECONNABORTED' });
  });

  test('a request with the wrong certificate serial is refused', async () => {
    const query = createProvider({ WECHAT_PAY_MERCHANT_SERIAL: 'ABC' }).queryOrder(randomUUID());
    await expect(query).rejects.toMatchObject({ code: 'SIGN_ERROR' });
  });

  test('an error carries no request configuration', async () => {
    setBehaviour({ api: 'error' });
    const error = await provider.queryOrder(randomUUID()).catch((reason) => reason);
    expect({ ...error, cause: error.cause }).toEqual({
      name: 'WechatPayError',
      code: 'SYSTEM_ERROR',
      status: 500,
    });
  });

  test('a known AES-256-GCM vector decrypts', () => {
    const ciphertext = 'Eu69zaqBCIwQaJNlb7tiHQ9k+Fz80zx5YzOYHKwl/geBbi9ljwuu9FA=';
    const resource = { ciphertext, nonce: 'abcdefghijkl', associated_data: 'transaction' };
    const body = JSON.stringify({ event_type: 'TRANSACTION.SUCCESS', resource });
    // The plaintext is {"trade_state":"SUCCESS"}, so parsing reaches the fields of a paid order.
    expect(() => provider.parseNotification(buildSignatureHeaders(body), Buffer.from(body))).toThrow(
      'Unexpected value in appid, mchid',
    );
  });
});

describe('settings', () => {
  test('a key may use \\n escapes', async () => {
    const escapedKey = simulator.settings.WECHAT_PAY_MERCHANT_PRIVATE_KEY.replaceAll('\n', '\\n');
    const query = createProvider({ WECHAT_PAY_MERCHANT_PRIVATE_KEY: escapedKey }).queryOrder(randomUUID());
    expect(await query).toEqual({ state: 'missing' });
  });

  test.each([
    ['WECHAT_PAY_MERCHANT_PRIVATE_KEY', './apiclient_key.pem'],
    ['WECHAT_PAY_API_V3_KEY', 'too short'],
    ['WECHAT_PAY_NOTIFY_URL', 'http://api.example/payments/notifications'],
    ['WECHAT_PAY_NOTIFY_URL', 'https://api.example/'],
  ])('an invalid %s is named', (name, value) => {
    expect(() => createProvider({ [name]: value })).toThrow(name);
  });
});
