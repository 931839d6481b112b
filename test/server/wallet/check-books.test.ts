import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { findBookViolations } from '../../../server/src/features/wallet/index.ts';
import { runAdminCommand } from '../../support/admin.ts';
import { buyTestTicket, createTestEvent } from '../../support/events.ts';
import { useWorld } from '../../support/use-world.ts';
import { fundTestWallet, requestTestWithdrawal } from '../../support/wallet.ts';

const world = useWorld();

beforeAll(async () => {
  const author = await world.member();
  await fundTestWallet(world, author, 6000);
  await requestTestWithdrawal(world, author, 5000);
  await buyTestTicket(world, author, await createTestEvent(world, { priceFen: 100 }));
});

const runCheckBooks = () => runAdminCommand(world, 'check-books');

test('the command succeeds on balanced books', async () => {
  expect((await runCheckBooks()).stdout).toBe('The books balance.\n');
});

test('the command exits with 1 and names a violation', async () => {
  const [{ id }] = await world.sql`update wallets set available_fen = available_fen + 1 returning id`;
  onTestFinished(async () => void (await world.sql`update wallets set available_fen = available_fen - 1`));
  await expect(runCheckBooks()).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Wallet ${id}`),
  });
});

test.each([
  ["update tickets set state = 'released'", /is paid with refund state none, but its ticket is released/],
  ["update tickets set state = 'refunded'", /is paid with refund state none, but its ticket is refunded/],
  [
    'insert into refunds (payment_id, created_at) select id, now() from tips',
    /refund state pending, but its tip is paid/,
  ],
  [
    "update payments set state = 'failed', paid_at = null where purpose = 'tip'",
    /is failed .* but its tip is paid/,
  ],
  ['update tickets set price_fen = 200', /Ticket .* is paid at 200 fen, but its payment is for 100 fen/],
  [
    "delete from payments where purpose = 'ticket'",
    /Ticket .* is paid at 100 fen, but its payment is for 0 fen/,
  ],
  [
    "insert into wallet_entries select id, 'forfeit', id, -1000, 0, now() from wallets",
    /Wallet .* forfeited 1000 fen, but its member still exists/,
  ],
  ['update tips set amount_fen = 7000', /Tip .* is for 7000 fen, but its payment is for 6000 fen/],
  ["update tips set state = 'refunded'", /The tip entry of .* moves \(6000, 0\) fen .* expected \(0, 0\)/],
  [
    "update withdrawals set state = 'rejected', decided_at = now()",
    /The release entry of .* expected \(5000, -5000\)/,
  ],
  ['update wallets set member_id = null', /has no member, but 1000 fen is still available/],
  ['update stories set tip_total_fen = 1', /Story .* shows 1 fen/],
])('"%s" is detected', async (statement, expected) => {
  const connection = await world.sql.reserve();
  onTestFinished(async () => {
    await connection`rollback`;
    connection.release();
  });
  await connection`begin`;
  await connection.unsafe(statement);
  expect(await findBookViolations(connection)).toContainEqual(expect.stringMatching(expected));
});
