import { randomUUID } from 'node:crypto';
import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { PayoutAccount, wallet as walletEndpoints } from '@expat/contract/wallet';
import type { Context } from '../../platform/context.ts';
import type { Sql, Transaction } from '../../platform/db/connection.ts';
import { fetchJson } from '../../platform/db/json.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { confirmWithCode } from '../accounts/index.ts';
import { appendEntry, lockWallet } from './ledger.ts';
import { selectAvailableFen } from './queries.ts';

interface NewWithdrawal {
  id: string;
  amountFen: number;
  account: PayoutAccount;
}

export async function reserveWithdrawal(
  ctx: Context,
  tx: Transaction,
  memberId: string,
  { id, amountFen, account }: NewWithdrawal,
): Promise<void> {
  const wallet = await lockWallet(tx, memberId);
  if (wallet.availableFen < amountFen) throw new Refusal('insufficient_balance');
  await tx`
    insert into withdrawals (id, wallet_id, amount_fen, account, created_at)
    values (${id}, ${wallet.id}, ${amountFen}, ${tx.json(account)}, ${ctx.clock.now()})`;
  await appendEntry(ctx, tx, wallet, { kind: 'reserve', sourceId: id, amountFen });
}

/** True for a retry of a stored withdrawal. Throws if the stored one has another `amountFen` or `account`. */
async function isAlreadyRequested(
  sql: Sql,
  memberId: string,
  { id, amountFen, account }: NewWithdrawal,
): Promise<boolean> {
  const [row] = await sql<{ isUnchanged: boolean }[]>`
    select w.amount_fen = ${amountFen} and w.account = ${sql.json(account)} as is_unchanged
    from withdrawals w join wallets on wallets.id = w.wallet_id
    where w.id = ${id} and wallets.member_id = ${memberId}`;
  if (!row) return false;
  if (!row.isUnchanged) throw new Refusal('withdrawal_already_requested');
  return true;
}

export async function requestWithdrawal(
  ctx: Context,
  { code, ...withdrawal }: ParsedInputOf<typeof walletEndpoints.requestWithdrawal>,
  member: Viewer,
): Promise<void> {
  // Checked first because a code works once: a retry must succeed, and a wrong amount must not use the code up.
  if (await isAlreadyRequested(ctx.sql, member.id, withdrawal)) return;
  const availableFen = await fetchJson<number>(ctx.sql, selectAvailableFen(ctx.sql, member.id));
  if (availableFen < withdrawal.amountFen) throw new Refusal('insufficient_balance');

  await confirmWithCode(ctx, member.id, code);
  await runTransaction(ctx, async (ctx, tx) => {
    if (!(await isFirstSubmission(tx, withdrawal.id, member.id))) throw new Refusal('id_taken');
    await reserveWithdrawal(ctx, tx, member.id, withdrawal);
  });
}

/** For the operator: reserves the whole available balance, without a code or a minimum, and returns it in fen. */
export function withdrawBalance(ctx: Context, memberId: string, account: PayoutAccount): Promise<number> {
  return runTransaction(ctx, async (ctx, tx) => {
    const { availableFen: amountFen } = await lockWallet(tx, memberId);
    if (amountFen > 0) await reserveWithdrawal(ctx, tx, memberId, { id: randomUUID(), amountFen, account });
    return amountFen;
  });
}

/** Keeps the amounts and references of a deleted member's decided withdrawals, and erases the rest. */
export async function erasePayoutDetails(tx: Transaction, walletId: string): Promise<void> {
  await tx`
    update withdrawals set account = null, rejection_reason = null
    where wallet_id = ${walletId} and state <> 'requested'`;
}

/**
 * Call it before deleting the member's row. The available balance, even under the minimum, becomes a withdrawal
 * to `account`; without an account it is recorded as forfeited. Waiting withdrawals stay in the payout queue.
 */
export async function closeMemberWallet(
  ctx: Context,
  tx: Transaction,
  memberId: string,
  account: PayoutAccount | undefined,
): Promise<void> {
  // Conflicts with the lock that a settling tip takes, so nothing is credited after the balance is read.
  await tx`select from users where id = ${memberId} for update`;
  if ((await tx`select from wallets where member_id = ${memberId}`).length === 0) return;

  const wallet = await lockWallet(tx, memberId);
  const amountFen = wallet.availableFen;
  await erasePayoutDetails(tx, wallet.id);
  if (amountFen === 0) return;
  if (account) await reserveWithdrawal(ctx, tx, memberId, { id: randomUUID(), amountFen, account });
  else await appendEntry(ctx, tx, wallet, { kind: 'forfeit', sourceId: wallet.id, amountFen });
}
