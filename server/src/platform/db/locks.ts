import type { Fragment, Sql, Transaction } from './connection.ts';

function buildNameLock(sql: Sql, name: string): Fragment {
  return sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`;
}

/** The lock call of `lockPair`, for use inside a larger statement. */
export function buildPairLock(sql: Sql, memberId: string, otherId: string): Fragment {
  return buildNameLock(sql, [memberId, otherId].sort().join());
}

/** Holds a lock on a name until the transaction ends, for things that have no row to lock yet. */
export async function lockName(tx: Transaction, name: string): Promise<void> {
  await tx`select ${buildNameLock(tx, name)}`;
}

/** Serialises what two members do to each other: likes, unmatching, follows and blocks. */
export async function lockPair(tx: Transaction, memberId: string, otherId: string): Promise<void> {
  await tx`select ${buildPairLock(tx, memberId, otherId)}`;
}
