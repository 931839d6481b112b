import { moderation } from '@expat/contract/moderation';
import { payments } from '@expat/contract/payments';
import { wallet } from '@expat/contract/wallet';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ApiError } from '../../../dev/server/wechat-pay/api-error.ts';
import { findBookViolations } from '../../../server/src/features/wallet/index.ts';
import { payTestOrder } from '../../support/payments.ts';
import { createTestStory } from '../../support/stories.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestTip } from '../../support/wallet.ts';

const world = useWorld({ settings: { LOG_LEVEL: 'silent' }, ports: { errorReporter: undefined } });
let simulator;
let payer;
let editor;
let paymentId;

beforeEach(async () => {
  simulator = world.standIns.wechatPay.simulator;
  [payer, editor] = await Promise.all([world.member(), world.editor()]);
});
afterEach(async () => expect(await findBookViolations(world.sql)).toEqual([]));

const emptyMerchantBalance = {
  beforeOperation(operation) {
    if (operation === 'createRefund') throw new ApiError(403, 'NOT_ENOUGH', 'Insufficient balance');
  },
};

/** Pays a tip whose author no longer exists, which is refunded, and runs the jobs under `behaviour`. */
async function startRefund(behaviour) {
  const author = await world.member();
  simulator.setBehaviour(behaviour);
  paymentId = await createTestTip(payer, (await createTestStory(author)).id, 500);
  await world.sql`delete from users where id = ${author.id}`;
  await payTestOrder(world, payer, paymentId);
  await world.runJobs();
}

async function retryRefund() {
  simulator.setBehaviour();
  await editor.call(payments.retryRefund, { paymentId });
  await world.runJobs();
}

const getTipState = async () => (await payer.call(wallet.getWallet, { view: 'sent' })).items[0].state;
const findOwedRefund = async (view) =>
  (await editor.call(payments.listOwedRefunds, { view })).items.find(
    (refund) => refund.paymentId === paymentId,
  );
const listProviderRefunds = () =>
  simulator.refunds
    .listRefunds()
    .filter(({ request }) => request.out_trade_no === paymentId.replaceAll('-', ''));
const recordManualRefund = (member) =>
  member.call(payments.recordManualRefund, { paymentId, reference: 'TX-9' });

test('a refund with repeated notifications pays out once, in full', async () => {
  await startRefund({ notifications: 'repeat' });
  expect(await getTipState()).toBe('refunded');
  expect(listProviderRefunds()).toMatchObject([{ state: 'SUCCESS', request: { amount: { refund: 500 } } }]);
});

test('an accepted refund stays owed until the provider pays it out', async () => {
  await startRefund({ refundState: 'PROCESSING' });
  expect(await getTipState()).toBe('refunding');
  expect(await findOwedRefund('inProgress')).toMatchObject({ state: 'processing' });
});

test('a refund whose notification is never sent is settled by the poll', async () => {
  await startRefund({ refundState: 'PROCESSING' });
  simulator.setBehaviour({ notifications: 'drop' });
  await simulator.finishRefund(listProviderRefunds()[0], 'SUCCESS');
  await world.runJobs();
  expect(await getTipState()).toBe('refunded');
});

test('a refund is submitted again after an outage', async () => {
  await startRefund({
    beforeOperation(operation) {
      if (operation === 'createRefund') throw new ApiError(500, 'SYSTEM_ERROR', 'Outage');
    },
  });
  simulator.setBehaviour();
  await world.runJobs();
  expect(await getTipState()).toBe('refunded');
});

test.each([
  ['NOT_ENOUGH', emptyMerchantBalance],
  ['ABNORMAL', { refundState: 'ABNORMAL' }],
  ['CLOSED', { refundState: 'CLOSED' }],
])('a refund that fails with %s stays owed and visible to editors', async (errorCode, behaviour) => {
  await startRefund(behaviour);
  expect(await getTipState()).toBe('refunding');
  expect(await findOwedRefund('failed')).toMatchObject({
    errorCode,
    amountFen: 500,
    payer: { id: payer.id },
  });
});

test('a failed refund raises the editors’ queue count', async () => {
  const { failedRefunds } = await editor.call(moderation.countQueues, {});
  await startRefund(emptyMerchantBalance);
  expect(await editor.call(moderation.countQueues, {})).toMatchObject({ failedRefunds: failedRefunds + 1 });
});

test('an editor can retry a rejected refund', async () => {
  await startRefund(emptyMerchantBalance);
  await retryRefund();
  expect(await getTipState()).toBe('refunded');
});

test('retrying a closed refund uses a new refund number', async () => {
  await startRefund({ refundState: 'CLOSED' });
  await retryRefund();
  expect(listProviderRefunds().map(({ state }) => state)).toEqual(['CLOSED', 'SUCCESS']);
});

test('retrying an abnormal refund does not start a second one', async () => {
  await startRefund({ refundState: 'ABNORMAL' });
  await retryRefund();
  expect(listProviderRefunds().map(({ state }) => state)).toEqual(['ABNORMAL']);
});

test('an editor can record a failed refund as repaid, which is logged', async () => {
  await startRefund({ refundState: 'ABNORMAL' });
  await recordManualRefund(editor);
  expect(await getTipState()).toBe('refunded');
  expect(await world.sql`select action from editor_actions where target_id = ${paymentId}`).toEqual([
    { action: 'refund.settle' },
  ]);
});

test('a refund in progress cannot be recorded as repaid', async () => {
  await startRefund({ refundState: 'PROCESSING' });
  await expectRefusal(recordManualRefund(editor), 'refund_not_failed');
});

test('an editor cannot record their own refund as repaid', async () => {
  payer = editor;
  await startRefund({ refundState: 'ABNORMAL' });
  await expectRefusal(recordManualRefund(editor), 'own_refund');
});
