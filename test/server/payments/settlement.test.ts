import { randomUUID } from 'node:crypto';
import { payments } from '@expat/contract/payments';
import { wallet } from '@expat/contract/wallet';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { findBookViolations } from '../../../server/src/features/wallet/index.ts';
import { payTestOrder } from '../../support/payments.ts';
import { createTestStory } from '../../support/stories.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestTip } from '../../support/wallet.ts';

const reportedErrors = [];
const world = useWorld({
  settings: { LOG_LEVEL: 'silent' },
  ports: { errorReporter: { report: (error) => reportedErrors.push(error.name) } },
});
let simulator;
let author;
let payer;
let paymentId;

beforeEach(async () => {
  simulator = world.standIns.wechatPay.simulator;
  simulator.setBehaviour();
  reportedErrors.length = 0;
  [author, payer] = await Promise.all([world.member(), world.member()]);
  paymentId = await createTestTip(payer, (await createTestStory(author)).id, 500);
});
afterEach(async () => expect(await findBookViolations(world.sql)).toEqual([]));

const launchPayment = (member = payer) => member.call(payments.launchPayment, { paymentId });
const reportResult = async (result) => (await payer.call(payments.reportResult, { paymentId, result })).state;
const payWithoutNotification = () => payTestOrder(world, payer, paymentId, { notify: false });
const getCreditedFen = async () => (await author.call(wallet.getWallet, {})).availableFen;
const getStates = async () =>
  (
    await world.sql`select p.state as payment, t.state as tip from payments p join tips t using (id) where id = ${paymentId}`
  )[0];

describe('notifications', () => {
  test('a notification settles the payment and tells the payer', async () => {
    const socket = await payer.openSocket();
    await payTestOrder(world, payer, paymentId);
    expect(await socket.next('paymentSettled')).toEqual({ paymentId, purpose: 'tip', state: 'paid' });
    await socket.close();
  });

  test('repeated notifications are all acknowledged and credit once', async () => {
    await payWithoutNotification();
    const responses = await Promise.all(Array.from({ length: 10 }, () => simulator.notifyPayment(paymentId)));
    expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(204));
    expect(await getCreditedFen()).toBe(500);
  });

  test.each([
    ['a forged signature', { headers: { 'wechatpay-signature': Buffer.alloc(256, 1).toString('base64') } }],
    ["the provider's probe signature", { headers: { 'wechatpay-signature': 'WECHATPAY/SIGNTEST/abc' } }],
    ['an unknown key', { headers: { 'wechatpay-serial': 'constructor' } }],
    ['no timestamp', { headers: { 'wechatpay-timestamp': '' } }],
    ['a body altered after signing', { transformBody: (body) => `${body} ` }],
    ['an empty body', { transformBody: () => '' }],
    ['a stale timestamp', { ageSeconds: 301 }],
    ['a future timestamp', { ageSeconds: -600 }],
    ['another merchant', { resource: { mchid: '1900000002' } }],
    ['another app', { resource: { appid: 'wx0000000000000002' } }],
    ['another currency', { resource: { amount: { total: 500, currency: 'JPY' } } }],
    ['an unpaid state', { resource: { trade_state: 'NOTPAY' } }],
    ['the wrong amount', { resource: { amount: { total: 1 } } }],
    ['an unknown order', { resource: { out_trade_no: randomUUID().replaceAll('-', '') } }],
  ])('a notification with %s is refused and changes nothing', async (_name, overrides) => {
    await payWithoutNotification();
    const response = await simulator.notifyPayment(paymentId, overrides);
    expect([response.status, (await response.json()).code]).toEqual([400, 'FAIL']);
    expect(await getStates()).toEqual({ payment: 'pending', tip: 'pending' });
  });

  test('a verified notification with the wrong amount is reported to the operator', async () => {
    await payWithoutNotification();
    await simulator.notifyPayment(paymentId, { resource: { amount: { total: 1 } } });
    expect(reportedErrors).toEqual(['PaymentMismatchError']);
  });

  test('a coupon does not reduce the credited amount', async () => {
    await payWithoutNotification();
    await simulator.notifyPayment(paymentId, { resource: { amount: { total: 500, payer_total: 300 } } });
    expect(await getCreditedFen()).toBe(500);
  });

  test('a late notification settles a payment past its deadline', async () => {
    await payWithoutNotification();
    world.clock.advance({ hours: 3 });
    await simulator.notifyPayment(paymentId);
    expect(await getCreditedFen()).toBe(500);
  });

  test('a payment whose notification is never sent is settled by the poll', async () => {
    simulator.setBehaviour({ notifications: 'drop' });
    await payTestOrder(world, payer, paymentId);
    await world.runJobs();
    expect(await getCreditedFen()).toBe(500);
  });
});

describe("the phone's result", () => {
  test('a success is confirmed by a query', async () => {
    await payWithoutNotification();
    expect(await reportResult('success')).toBe('paid');
  });

  test('a success is not believed while the order is unpaid', async () => {
    await launchPayment();
    expect(await reportResult('success')).toBe('pending');
  });

  test('an error closes the order and fails the payment', async () => {
    const { launch } = await launchPayment();
    expect(await reportResult('error')).toBe('failed');
    await expect(simulator.payOrder(launch)).rejects.toMatchObject({ code: 'ORDER_CLOSED' });
  });

  test('an error is overruled by a payment that lands between the query and the close', async () => {
    const { launch } = await launchPayment();
    simulator.setBehaviour({
      beforeOperation: (operation) =>
        operation === 'closeOrder' && simulator.payOrder(launch, { notify: false }),
    });
    expect(await reportResult('error')).toBe('paid');
  });

  test('an error leaves the payment pending while the provider is down', async () => {
    await launchPayment();
    simulator.setBehaviour({ api: 'error' });
    await expectRefusal(reportResult('error'), 'payment_unavailable');
    expect((await getStates()).payment).toBe('pending');
  });

  test('a cancelled payment can be resumed', async () => {
    await launchPayment();
    await reportResult('cancelled');
    await payTestOrder(world, payer, paymentId);
    expect(await getCreditedFen()).toBe(500);
  });
});

describe('launching', () => {
  test('only the payer can launch', async () => {
    await expectRefusal(launchPayment(author), 'not_found');
  });

  test('launching an order that is already paid settles it', async () => {
    await payWithoutNotification();
    expect(await launchPayment()).toEqual({ state: 'paid', launch: null });
  });

  test('a payment past its deadline cannot be launched, even before the poll runs', async () => {
    world.clock.advance({ minutes: 10 });
    expect(await launchPayment()).toEqual({ state: 'expired', launch: null });
  });

  test('a provider outage is refused as unavailable', async () => {
    simulator.setBehaviour({ api: 'error' });
    await expectRefusal(launchPayment(), 'payment_unavailable');
  });
});

describe('polling', () => {
  test('an abandoned order is closed after its deadline', async () => {
    const { launch } = await launchPayment();
    world.clock.advance({ minutes: 10 });
    await world.runJobs();
    expect(await getStates()).toEqual({ payment: 'expired', tip: 'failed' });
    expect(simulator.openCashier(launch).state).toBe('CLOSED');
  });

  test('a payment that has not been launched yet stays pending', async () => {
    await world.runJobs();
    expect((await getStates()).payment).toBe('pending');
  });

  test('a payment whose order could not be created stays pending', async () => {
    simulator.setBehaviour({
      beforeOperation: (operation) => operation === 'createOrder' && Promise.reject(new Error('Refused')),
    });
    await expectRefusal(launchPayment(), 'payment_unavailable');
    expect((await getStates()).payment).toBe('pending');
  });

  test('the payment is not locked during any provider call', async () => {
    const unlockedOperations = [];
    simulator.setBehaviour({
      async beforeOperation(operation) {
        await world.sql`select from payments join tips using (id) where id = ${paymentId} for update nowait`;
        unlockedOperations.push(operation);
      },
    });
    await launchPayment();
    await reportResult('error');
    expect(unlockedOperations).toEqual(['createOrder', 'queryOrder', 'closeOrder']);
  });
});
