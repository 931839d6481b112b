import { randomUUID } from 'node:crypto';
import { stories } from '@expat/contract/stories';
import { wallet } from '@expat/contract/wallet';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { setStoryHidden } from '../../../server/src/features/stories/index.ts';
import { closeMemberWallet, findBookViolations } from '../../../server/src/features/wallet/index.ts';
import { reserveWithdrawal } from '../../../server/src/features/wallet/withdrawals.ts';
import { runTransaction } from '../../../server/src/platform/transaction.ts';
import { payTestOrder } from '../../support/payments.ts';
import { createTestStory } from '../../support/stories.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import {
  createTestTip,
  fundTestWallet,
  requestTestCode,
  requestTestWithdrawal,
  testPayoutAccount,
} from '../../support/wallet.ts';

const world = useWorld({ settings: { TIPS_OFF_ON: 'ios' } });
let author;
let payer;
let editor;

beforeEach(async () => {
  [author, payer, editor] = await Promise.all([world.member(), world.member(), world.editor()]);
});
afterEach(async () => expect(await findBookViolations(world.sql)).toEqual([]));

const getWallet = (member, view) => member.call(wallet.getWallet, { view });
const markPaid = (member, { id }) =>
  member.call(wallet.markWithdrawalPaid, { withdrawalId: id, reference: 'TX-1' });
const rejectWithdrawal = (member, { id }) =>
  member.call(wallet.rejectWithdrawal, { withdrawalId: id, reason: 'Wrong name' });
const listNotificationKinds = async ({ id }) =>
  (await world.sql`select kind from notifications where recipient_id = ${id}`).map(({ kind }) => kind);
const listErrorCodes = async (calls) =>
  (await Promise.allSettled(calls)).map(({ reason }) => reason?.code ?? 'none').sort();

function deleteMember(member, account) {
  return runTransaction(world.ctx, async (ctx, tx) => {
    await closeMemberWallet(ctx, tx, member.id, account);
    await tx`delete from users where id = ${member.id}`;
  });
}

describe('tips', () => {
  test('a paid tip is credited in full and shown to both members', async () => {
    const { payer, story } = await fundTestWallet(world, author, 1990);
    const entry = { amountFen: 1990, state: 'paid', story: { id: story.id } };
    expect(await getWallet(author)).toMatchObject({
      availableFen: 1990,
      items: [{ ...entry, member: { id: payer.id } }],
    });
    expect(await getWallet(payer, 'sent')).toMatchObject({
      availableFen: 0,
      items: [{ ...entry, member: { id: author.id } }],
    });
  });

  test('a paid tip notifies the author', async () => {
    await fundTestWallet(world, author, 200);
    expect(await listNotificationKinds(author)).toEqual(['tipReceived']);
  });

  test("only the author sees a story's tip total", async () => {
    const { story } = await fundTestWallet(world, author, 200);
    expect(await author.call(stories.getStory, { storyId: story.id })).toMatchObject({
      tipCount: 1,
      tipTotalFen: 200,
    });
    expect(await payer.call(stories.getStory, { storyId: story.id })).toMatchObject({
      tipCount: 1,
      tipTotalFen: null,
    });
  });

  test('an unpaid tip is not credited', async () => {
    await createTestTip(payer, (await createTestStory(author)).id);
    expect(await getWallet(author)).toMatchObject({ availableFen: 0, items: [] });
  });

  test.each([0, 99, 50_001, 199.5, -500])('a tip of %d fen is refused', async (amountFen) => {
    await expectRefusal(createTestTip(payer, (await createTestStory(author)).id, amountFen), 'invalid_input');
  });

  test("a tip on one's own story is refused", async () => {
    await expectRefusal(createTestTip(author, (await createTestStory(author)).id), 'self_tip');
  });

  test('a tip on a draft is refused', async () => {
    await expectRefusal(
      createTestTip(payer, (await createTestStory(author, { publish: false })).id),
      'not_found',
    );
  });

  test('a tip is refused on a platform where tips are off', async () => {
    const input = {
      id: randomUUID(),
      storyId: (await createTestStory(author)).id,
      amountFen: 200,
      platform: 'ios',
    };
    await expectRefusal(payer.call(wallet.createTip, input), 'tips_off');
  });

  test('a block refuses new tips and hides the name on earlier ones', async () => {
    const { payer, story } = await fundTestWallet(world, author, 200);
    await world.sql`insert into blocks values (${author.id}, ${payer.id}, now())`;
    await expectRefusal(createTestTip(payer, story.id), 'not_found');
    expect(await getWallet(author)).toMatchObject({ availableFen: 200, items: [{ member: null }] });
    expect((await getWallet(payer, 'sent')).items).toMatchObject([{ member: null, story: null }]);
  });

  test.each([
    [
      'its story was hidden',
      (story) => runTransaction(world.ctx, (ctx, tx) => setStoryHidden(ctx, tx, story.id, true)),
    ],
    ['its story was deleted', (story) => author.call(stories.deleteStory, { storyId: story.id })],
    ['its payer deleted their account', () => deleteMember(payer)],
  ])('a tip that settles after %s is credited', async (_name, applyChange) => {
    const story = await createTestStory(author);
    const tipId = await createTestTip(payer, story.id, 500);
    await payTestOrder(world, payer, tipId, { notify: false });
    await applyChange(story);
    await world.standIns.wechatPay.simulator.notifyPayment(tipId);
    expect(await getWallet(author)).toMatchObject({ availableFen: 500, items: [{ id: tipId }] });
  });

  test('a tip paid after its author deleted their account is refunded', async () => {
    const tipId = await createTestTip(payer, (await createTestStory(author)).id);
    await deleteMember(author);
    await payTestOrder(world, payer, tipId);
    await world.runJobs();
    expect((await getWallet(payer, 'sent')).items).toMatchObject([{ state: 'refunded', member: null }]);
    expect(await listNotificationKinds(payer)).toEqual(['tipRefunded']);
  });

  test('a tip that settles during the deletion of its author is refunded', async () => {
    const { story } = await fundTestWallet(world, author, 200);
    const tipId = await createTestTip(payer, story.id);
    await payTestOrder(world, payer, tipId, { notify: false });
    const countWaiters = async () =>
      (
        await world.sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
      ).length;

    const { notification } = await runTransaction(world.ctx, async (ctx, tx) => {
      await closeMemberWallet(ctx, tx, author.id, undefined);
      const notification = world.standIns.wechatPay.simulator.notifyPayment(tipId);
      await expect.poll(countWaiters, { timeout: 20_000 }).toBeGreaterThan(0);
      await tx`delete from users where id = ${author.id}`;
      return { notification };
    });
    expect((await notification).status).toBe(204);
    await world.runJobs();
    expect((await getWallet(payer, 'sent')).items).toMatchObject([{ state: 'refunded' }]);
  });

  test('simultaneous tips are all credited', async () => {
    await Promise.all(Array.from({ length: 8 }, () => fundTestWallet(world, author, 500)));
    expect((await getWallet(author)).availableFen).toBe(4000);
  });
});

describe('withdrawals', () => {
  const buildInput = (overrides) => ({
    id: randomUUID(),
    amountFen: 5000,
    account: testPayoutAccount,
    ...overrides,
  });

  test('a request reserves its amount', async () => {
    await fundTestWallet(world, author, 6000);
    await requestTestWithdrawal(world, author, 5000);
    expect(await getWallet(author, 'withdrawals')).toMatchObject({
      availableFen: 1000,
      reservedFen: 5000,
      lastAccount: testPayoutAccount,
      items: [{ state: 'requested', amountFen: 5000 }],
    });
  });

  test.each([
    [4999, 'invalid_input'],
    [5000, 'insufficient_balance'],
  ])('with ¥49.99, a request for %d fen is refused', async (amountFen, expected) => {
    await fundTestWallet(world, author, 4999);
    await expectRefusal(requestTestWithdrawal(world, author, amountFen), expected);
  });

  test('a used code is refused', async () => {
    await fundTestWallet(world, author, 10_000);
    const { code } = await requestTestWithdrawal(world, author);
    await expectRefusal(author.call(wallet.requestWithdrawal, buildInput({ code })), 'wrong_code');
  });

  test('a repeated request succeeds and reserves nothing more', async () => {
    await fundTestWallet(world, author, 10_000);
    await author.call(wallet.requestWithdrawal, await requestTestWithdrawal(world, author));
    expect(await getWallet(author)).toMatchObject({ availableFen: 5000, reservedFen: 5000 });
  });

  test('20 simultaneous requests for one ¥50 balance reserve it once', async () => {
    await fundTestWallet(world, author, 5000);
    const code = await requestTestCode(world, author);
    const errorCodes = await listErrorCodes(
      Array.from({ length: 20 }, () => author.call(wallet.requestWithdrawal, buildInput({ code }))),
    );
    expect(
      errorCodes.filter(
        (errorCode) => !['wrong_code', 'too_many_tries', 'insufficient_balance'].includes(errorCode),
      ),
    ).toEqual(['none']);
    expect(await getWallet(author)).toMatchObject({ availableFen: 0, reservedFen: 5000 });
  });

  test('20 simultaneous reservations that have passed the code check reserve one ¥50 balance once', async () => {
    await fundTestWallet(world, author, 5000);
    const reservations = Array.from({ length: 20 }, () =>
      runTransaction(world.ctx, (ctx, tx) => reserveWithdrawal(ctx, tx, author.id, buildInput())),
    );
    expect(await listErrorCodes(reservations)).toEqual([...Array(19).fill('insufficient_balance'), 'none']);
  });
});

describe('the payout queue', () => {
  let withdrawal;
  beforeEach(async () => {
    await fundTestWallet(world, author, 5000);
    withdrawal = await requestTestWithdrawal(world, author);
  });

  test('only editors see it', async () => {
    const { items } = await editor.call(wallet.listPayouts, {});
    expect(items.at(-1)).toMatchObject({
      id: withdrawal.id,
      member: { id: author.id },
      account: testPayoutAccount,
    });
    await expectRefusal(payer.call(wallet.listPayouts, {}), 'forbidden');
  });

  test('marking it paid releases nothing and shows the reference', async () => {
    await markPaid(editor, withdrawal);
    expect(await getWallet(author, 'withdrawals')).toMatchObject({
      availableFen: 0,
      reservedFen: 0,
      items: [{ state: 'paid', reference: 'TX-1' }],
    });
  });

  test('rejecting it returns the money and shows the reason', async () => {
    await rejectWithdrawal(editor, withdrawal);
    expect(await getWallet(author, 'withdrawals')).toMatchObject({
      availableFen: 5000,
      reservedFen: 0,
      items: [{ state: 'rejected', rejectionReason: 'Wrong name' }],
    });
  });

  test('a decision is logged and the member is notified', async () => {
    await markPaid(editor, withdrawal);
    expect(
      await world.sql`select editor_id, action from editor_actions where target_id = ${withdrawal.id}`,
    ).toEqual([{ editorId: editor.id, action: 'withdrawal.pay' }]);
    expect(await listNotificationKinds(author)).toContain('withdrawalPaid');
  });

  test('of a simultaneous payment and rejection, one applies', async () => {
    expect(
      await listErrorCodes([markPaid(editor, withdrawal), rejectWithdrawal(editor, withdrawal)]),
    ).toEqual(['none', 'withdrawal_decided']);
  });

  test('an editor cannot decide their own withdrawal', async () => {
    await world.sql`update users set role = 'editor' where id = ${author.id}`;
    await expectRefusal(markPaid(author, withdrawal), 'own_withdrawal');
  });
});

describe('account deletion', () => {
  async function claimBalance(amountFen) {
    await fundTestWallet(world, author, amountFen);
    await deleteMember(author, testPayoutAccount);
    return (await editor.call(wallet.listPayouts, {})).items.at(-1);
  }

  test('a balance under ¥50 can be claimed', async () => {
    expect(await claimBalance(730)).toMatchObject({
      amountFen: 730,
      member: null,
      account: testPayoutAccount,
    });
  });

  test.each([
    ['paying', markPaid],
    ['rejecting', rejectWithdrawal],
  ])('%s a claim erases its account', async (_name, decideClaim) => {
    const claim = await claimBalance(730);
    await decideClaim(editor, claim);
    expect((await editor.call(wallet.listPayouts, { view: 'decided' })).items[0]).toMatchObject({
      id: claim.id,
      account: null,
    });
  });

  test('the account of an earlier withdrawal is erased', async () => {
    await fundTestWallet(world, author, 5000);
    const withdrawal = await requestTestWithdrawal(world, author);
    await markPaid(editor, withdrawal);
    await deleteMember(author);
    expect(await world.sql`select account from withdrawals where id = ${withdrawal.id}`).toEqual([
      { account: null },
    ]);
  });

  test('an unclaimed balance is recorded as forfeited', async () => {
    await fundTestWallet(world, author, 321);
    await deleteMember(author);
    expect(await world.sql`select kind from wallet_entries where available_delta_fen = -321`).toEqual([
      { kind: 'forfeit' },
    ]);
  });
});

describe('the ledger', () => {
  test.each([
    'update wallet_entries set available_delta_fen = 0',
    'delete from wallet_entries',
    'truncate wallet_entries',
  ])('"%s" is rejected', async (statement) => {
    await expect(world.sql.unsafe(statement)).rejects.toThrow('append-only');
  });
});
