import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { memberSummaryJson } from '../profiles/index.ts';

function buildLinkPath(sql: Sql): Fragment {
  const eventPath = sql`'events/' || (n.params ->> 'eventId')`;
  const ticketPath = sql`(
    select 'tickets/' || t.id from tickets t
    where t.event_id = (n.params ->> 'eventId')::uuid and t.user_id = n.recipient_id
      and t.state in ('paid', 'checkedIn')
    limit 1)`;
  return sql`case
    when n.kind in ('eventReminder', 'ticketGranted', 'latePaymentSeated') then coalesce(${ticketPath}, ${eventPath})
    when n.kind = 'meetupFollowUp' then 'plans'
    when n.kind = 'newFollower' then 'members/' || n.actor_id
    when n.kind in ('expertGranted', 'expertRemoved') then 'me'
    when n.params ? 'eventId' then ${eventPath}
    when n.params ? 'matchId' then 'chats/' || (n.params ->> 'matchId')
    when n.params ? 'postId' then 'posts/' || (n.params ->> 'postId')
    when n.params ? 'amountFen' then 'wallet'
    else n.params ->> 'linkPath' end`;
}

/** The `Notification` of a row of `notifications n`. */
export function buildNotificationJson(sql: Sql): Fragment {
  return sql`json_build_object(
    'id', n.id, 'kind', n.kind, 'actor', ${memberSummaryJson(sql, 'n.actor_id')},
    'eventTitle', (
      select json_build_object('en', e.title_en, 'zh', e.title_zh)
      from events e where e.id = (n.params ->> 'eventId')::uuid),
    'venueName', (
      select json_build_object(
        'en', coalesce(v.name_en, v.name_zh, v.name_local), 'zh', coalesce(v.name_zh, v.name_en, v.name_local))
      from venues v where v.id = (n.params ->> 'venueId')::uuid),
    'amountFen', n.params -> 'amountFen', 'targetType', n.params -> 'targetType',
    'linkPath', ${buildLinkPath(sql)}, 'isRead', n.is_read, 'createdAt', n.created_at)`;
}
