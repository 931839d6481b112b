import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { found } from '../../platform/refusal.ts';

export interface Wallet {
  id: string;
  /** Null once the member has deleted their account. */
  memberId: string | null;
  availableFen: number;
}

/** The sign with which each kind of entry changes the two balances. */
const entrySigns = {
  tip: { available: 1, reserved: 0 },
  reserve: { available: -1, reserved: 1 },
  release: { available: 1, reserved: -1 },
  payout: { available: 0, reserved: -1 },
  forfeit: { available: -1, reserved: 0 },
};

interface Entry {
  kind: keyof typeof entrySigns;
  sourceId: string;
  amountFen: number;
}

/** Locks the member's wallet until the transaction ends, creating it on first use. */
export async function lockWallet(tx: Transaction, memberId: string): Promise<Wallet> {
  await tx`insert into wallets (member_id) values (${memberId}) on conflict do nothing`;
  return found(
    await tx<
      Wallet[]
    >`select id, member_id, available_fen from wallets where member_id = ${memberId} for no key update`,
  );
}

/** The only code that changes a balance. */
export async function appendEntry(
  ctx: Context,
  tx: Transaction,
  wallet: Pick<Wallet, 'id' | 'memberId'>,
  { kind, sourceId, amountFen }: Entry,
): Promise<void> {
  const { available, reserved } = entrySigns[kind];
  await tx`
    with entry as (
      insert into wallet_entries (source_id, kind, wallet_id, available_delta_fen, reserved_delta_fen, created_at)
      values (${sourceId}, ${kind}, ${wallet.id}, ${available * amountFen}, ${reserved * amountFen}, ${ctx.clock.now()})
      returning *)
    update wallets
    set available_fen = available_fen + entry.available_delta_fen, reserved_fen = reserved_fen + entry.reserved_delta_fen
    from entry where wallets.id = entry.wallet_id`;
  if (wallet.memberId) ctx.realtime.toMembers([wallet.memberId], 'walletChanged', {});
}
