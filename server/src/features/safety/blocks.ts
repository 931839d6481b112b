import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { safety } from '@expat/contract/safety';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { lockPair } from '../../platform/db/locks.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { removeFollowsBetween } from '../follows/index.ts';
import { endMatchBetween } from '../matching/index.ts';
import { cancelProposalsBetween } from '../meetups/index.ts';
import { deleteNotificationsBetween } from '../notifications/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';

/** It succeeds for an unknown `memberId` too, so the response cannot tell a blocker from a deleted account. */
export async function blockMember(
  ctx: Context,
  { memberId }: ParsedInputOf<typeof safety.blockMember>,
  viewer: Viewer,
): Promise<void> {
  if (memberId === viewer.id) throw new Refusal('forbidden');

  await runTransaction(ctx, async (ctx, tx) => {
    await lockPair(tx, viewer.id, memberId);
    const { count } = await tx`
      insert into blocks (blocker_id, blocked_id, created_at)
      select ${viewer.id}, id, ${ctx.clock.now()} from users
      where id = ${memberId} and display_name is not null
      for key share
      on conflict do nothing`;
    if (count === 0) return;

    await endMatchBetween(ctx, tx, viewer.id, memberId);
    await cancelProposalsBetween(ctx, tx, viewer.id, memberId);
    await removeFollowsBetween(ctx, tx, viewer.id, memberId);
    await deleteNotificationsBetween(tx, viewer.id, memberId);
  });
}

export async function unblockMember(
  { sql }: Context,
  { memberId }: ParsedInputOf<typeof safety.unblockMember>,
  viewer: Viewer,
): Promise<void> {
  await sql`delete from blocks where blocker_id = ${viewer.id} and blocked_id = ${memberId}`;
}

export function selectBlockPage(
  { sql }: Context,
  { cursor, limit }: ParsedInputOf<typeof safety.listBlocks>,
  viewer: Viewer,
): Fragment {
  const keyset = byTime(sql, ['b.created_at', 'b.blocked_id'], cursor);
  // A member who blocked the viewer first is omitted, or blocking back would expose their name and photo.
  return pageJson(
    sql,
    limit,
    sql`
      select json_build_object('member', ${memberSummaryJson(sql, 'b.blocked_id')}, 'blockedAt', b.created_at) as item,
        ${keyset.cursor} as cursor
      from blocks b
      where b.blocker_id = ${viewer.id} and ${keyset.isPastCursor}
        and not exists (
          select from blocks earlier
          where earlier.blocker_id = b.blocked_id and earlier.blocked_id = b.blocker_id
            and earlier.created_at < b.created_at)
      order by ${keyset.order}`,
  );
}
