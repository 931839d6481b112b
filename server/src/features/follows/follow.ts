import { maxFollowingCount } from '@expat/contract/follows';
import type { Context } from '../../platform/context.ts';
import type { Sql, Transaction } from '../../platform/db/connection.ts';
import { lockPair } from '../../platform/db/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { notifyMembers } from '../notifications/index.ts';
import { canReach } from '../visibility/index.ts';

export async function followMember(ctx: Context, followerId: string, followeeId: string): Promise<void> {
  if (followerId === followeeId) throw new Refusal('cannot_follow_self');

  await runTransaction(ctx, async (ctx, tx) => {
    // Blocking takes the same lock, so a follow cannot be inserted after a concurrent block removed the follows.
    await lockPair(tx, followerId, followeeId);
    if (!(await canReach(tx, followerId, followeeId))) throw new Refusal('not_found');

    const inserted = await tx`
      insert into follows (follower_id, followee_id, created_at)
      values (${followerId}, ${followeeId}, ${ctx.clock.now()}) on conflict do nothing`;
    if (inserted.count === 0) return;

    const excessRows =
      await tx`select from follows where follower_id = ${followerId} offset ${maxFollowingCount}`;
    if (excessRows.length > 0) throw new Refusal('follow_limit_reached', { max: maxFollowingCount });

    // One notification per follower, however often they unfollow and follow again.
    await notifyMembers(ctx, tx, [followeeId], {
      kind: 'newFollower',
      actorId: followerId,
      idempotencyKey: followerId,
    });
  });
}

export async function unfollowMember(sql: Sql, followerId: string, followeeId: string): Promise<void> {
  await sql`delete from follows where follower_id = ${followerId} and followee_id = ${followeeId}`;
}

/** Removes the follows in both directions. The caller holds `lockPair` for the two members. */
export async function removeFollowsBetween(
  _ctx: Context,
  tx: Transaction,
  memberId: string,
  otherId: string,
): Promise<void> {
  await unfollowMember(tx, memberId, otherId);
  await unfollowMember(tx, otherId, memberId);
}
