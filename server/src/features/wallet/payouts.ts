import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { logEditorAction } from '../audit/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import { appendEntry, type Wallet } from './ledger.ts';
import { erasePayoutDetails } from './withdrawals.ts';

type Decision = { state: 'paid'; reference: string } | { state: 'rejected'; rejectionReason: string };

const decisionEffects = {
  paid: { entryKind: 'payout', action: 'withdrawal.pay', notificationKind: 'withdrawalPaid' },
  rejected: { entryKind: 'release', action: 'withdrawal.reject', notificationKind: 'withdrawalRejected' },
} as const;

/** Locks the member before the wallet, in the same order as account deletion. */
async function lockWithdrawalWallet(tx: Transaction, withdrawalId: string): Promise<Wallet> {
  const isWallet = tx`id = (select wallet_id from withdrawals where id = ${withdrawalId})`;
  await tx`select from users where id = (select member_id from wallets where ${isWallet}) for key share`;
  return found(
    await tx<Wallet[]>`select id, member_id, available_fen from wallets where ${isWallet} for no key update`,
  );
}

export async function decideWithdrawal(
  ctx: Context,
  editorId: string,
  withdrawalId: string,
  decision: Decision,
): Promise<void> {
  const { entryKind, action, notificationKind } = decisionEffects[decision.state];
  await runTransaction(ctx, async (ctx, tx) => {
    const wallet = await lockWithdrawalWallet(tx, withdrawalId);
    if (wallet.memberId === editorId) throw new Refusal('own_withdrawal');
    const [withdrawal] = await tx<{ amountFen: number }[]>`
      update withdrawals set ${tx({ ...decision, decidedAt: ctx.clock.now() })}
      where id = ${withdrawalId} and state = 'requested' returning amount_fen`;
    if (!withdrawal) throw new Refusal('withdrawal_decided');

    const { amountFen } = withdrawal;
    await appendEntry(ctx, tx, wallet, { kind: entryKind, sourceId: withdrawalId, amountFen });
    await logEditorAction(ctx, tx, { editorId, action, targetId: withdrawalId });
    if (wallet.memberId)
      return notifyMembers(ctx, tx, [wallet.memberId], { kind: notificationKind, amountFen });

    await erasePayoutDetails(tx, wallet.id);
    if (decision.state === 'rejected') {
      await appendEntry(ctx, tx, wallet, { kind: 'forfeit', sourceId: withdrawalId, amountFen });
    }
  });
}
