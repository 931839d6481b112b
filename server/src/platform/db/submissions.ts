import { Refusal } from '../refusal.ts';
import type { Transaction } from './connection.ts';

/**
 * Records a client-made id for good. False means that this member sent it before, so the caller changes
 * nothing, even if what it made has since been edited or deleted.
 */
export async function isFirstSubmission(tx: Transaction, id: string, memberId: string): Promise<boolean> {
  const added =
    await tx`insert into submissions (id, member_id) values (${id}, ${memberId}) on conflict do nothing`;
  if (added.count > 0) return true;

  const own = await tx`select from submissions where id = ${id} and member_id = ${memberId}`;
  if (own.length === 0) throw new Refusal('id_taken');
  return false;
}
