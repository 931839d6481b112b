import type { Transaction } from './connection.ts';

/** Holds a lock on a name until the transaction ends, for things that have no row to lock yet. */
export async function lockName(tx: Transaction, name: string): Promise<void> {
  await tx`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`;
}

/** Serialises what two members do to each other: likes, unmatching, follows and blocks. */
export async function lockPair(tx: Transaction, memberId: string, otherId: string): Promise<void> {
  await lockName(tx, [memberId, otherId].sort().join());
}
