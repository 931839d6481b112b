import { randomUUID } from 'node:crypto';
import { wallet } from '@expat/contract/wallet';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { findBookViolations } from '../../../server/src/features/wallet/index.ts';
import { reserveWithdrawal } from '../../../server/src/features/wallet/withdrawals.ts';
import { runTransaction } from '../../../server/src/platform/transaction.ts';
import { getNotificationKinds } from '../../support/events.ts';
import { deleteTestAccount } from '../../support/safety.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import {
  fundTestWallet,
  getTestWallet,
  requestTestCode,
  requestTestWithdrawal,
  testPayoutAccount,
} from '../../support/wallet.ts';

const world = useWorld();
let author;
let editor;

beforeEach(async () => {
  [author, editor] = await Promise.all([world.member(), world.editor()]);
});
afterEach(async () => expect(await findBookViolations(world.sql)).toEqual([]));

const markPaid = (member, { id }) =>
  member.call(wallet.markWithdrawalPaid, { withdrawalId: id, reference: 'TX-1' });
const rejectWithdrawal = (member, { id }) =>
  member.call(wallet.rejectWithdrawal, { withdrawalId: id, reason: 'Wrong name' });
const listErrorCodes = async (calls) =>
  (await Promise.allSettled(calls)).map(({ reason }) => reason?.code ?? 'none').sort();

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
    expect(await getTestWallet(author, 'withdrawals')).toMatchObject({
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
    expect(await getTestWallet(author)).toMatchObject({ availableFen: 5000, reservedFen: 5000 });
  });

  test.each([
    ['amount', { amountFen: 6000 }],
    ['account', { account: { ...testPayoutAccount, accountNumber: 'corrected@alipay.example' } }],
  ])('a repeated request with another %s is refused', async (_field, changes) => {
    await fundTestWallet(world, author, 20_000);
    const input = await requestTestWithdrawal(world, author);
    await expectRefusal(
      author.call(wallet.requestWithdrawal, { ...input, ...changes }),
      'withdrawal_already_requested',
    );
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
    expect(await getTestWallet(author)).toMatchObject({ availableFen: 0, reservedFen: 5000 });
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
    await expectRefusal(author.call(wallet.listPayouts, {}), 'forbidden');
  });

  test('marking it paid releases nothing and shows the reference', async () => {
    await markPaid(editor, withdrawal);
    expect(await getTestWallet(author, 'withdrawals')).toMatchObject({
      availableFen: 0,
      reservedFen: 0,
      items: [{ state: 'paid', reference: 'TX-1' }],
    });
  });

  test('rejecting it returns the money and shows the reason', async () => {
    await rejectWithdrawal(editor, withdrawal);
    expect(await getTestWallet(author, 'withdrawals')).toMatchObject({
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
    expect(await getNotificationKinds(author)).toContain('withdrawalPaid');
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
    await deleteTestAccount(world, author, { payoutAccount: testPayoutAccount });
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
    // An address gets one code a minute.
    world.clock.advance({ minutes: 2 });
    await deleteTestAccount(world, author);
    expect(await world.sql`select account from withdrawals where id = ${withdrawal.id}`).toEqual([
      { account: null },
    ]);
  });

  test('an unclaimed balance is recorded as forfeited', async () => {
    await fundTestWallet(world, author, 321);
    await deleteTestAccount(world, author, { maxForfeitedFen: 321 });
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
