import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { notifications } from '@expat/contract/notifications';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { Job } from '../../platform/jobs.ts';
import { found } from '../../platform/refusal.ts';
import { visibleTo } from '../visibility/index.ts';
import { buildNotificationJson } from './notification-json.ts';

function isInInbox(sql: Sql, viewer: Viewer): Fragment {
  return sql`n.recipient_id = ${viewer.id} and ${visibleTo(sql, viewer.id, { member: 'n.actor_id' })}`;
}

export function selectInboxPage(
  { sql }: Context,
  { cursor, limit }: ParsedInputOf<typeof notifications.listInbox>,
  viewer: Viewer,
): Fragment {
  const keyset = byTime(sql, ['n.created_at', 'n.id'], cursor);
  return pageJson(
    sql,
    limit,
    sql`
      select ${buildNotificationJson(sql)} as item, ${keyset.cursor} as cursor
      from notifications n
      where ${isInInbox(sql, viewer)} and ${keyset.isPastCursor}
      order by ${keyset.order}`,
  );
}

export function selectUnreadCount({ sql }: Context, _input: unknown, viewer: Viewer): Fragment {
  return sql`
    select json_build_object('count', count(*))
    from (select from notifications n where ${isInInbox(sql, viewer)} and not n.is_read limit 100) unread`;
}

export async function markInboxRead(
  { sql, realtime }: Context,
  { until }: ParsedInputOf<typeof notifications.markRead>,
  viewer: Viewer,
): Promise<void> {
  const { count } = await sql`
    update notifications set is_read = true
    where recipient_id = ${viewer.id} and not is_read and created_at <= ${until}`;
  if (count > 0) realtime.toMembers([viewer.id], 'inboxChanged', {});
}

/** Other kinds stay unread, because the card of a declined or cancelled proposal may be far up the chat. */
export async function markMatchRead(
  { sql, realtime }: Context,
  { matchId }: ParsedInputOf<typeof notifications.markMatchRead>,
  viewer: Viewer,
): Promise<void> {
  found(await sql`select id from matches where id = ${matchId} and ${viewer.id} in (user_a, user_b)`);
  const { count } = await sql`
    update notifications set is_read = true
    where recipient_id = ${viewer.id} and not is_read
      and kind in ('match', 'proposalAccepted') and params ->> 'matchId' = ${matchId}`;
  if (count > 0) realtime.toMembers([viewer.id], 'inboxChanged', {});
}

export async function deleteNotificationsBetween(tx: Sql, memberId: string, otherId: string): Promise<void> {
  await tx`
    delete from notifications
    where (recipient_id, actor_id) in ((${memberId}, ${otherId}), (${otherId}, ${memberId}))`;
}

export const inboxCleanupJob: Job = {
  name: 'notifications.clean-up',
  cron: '23 4 * * *',
  async run({ sql, clock }) {
    await sql`delete from notifications where created_at < ${clock.now()}::timestamptz - interval '90 days'`;
  },
};
