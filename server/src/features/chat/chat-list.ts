import type { chat } from '@expat/contract/chat';
import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { buildHeaderFields } from './message-json.ts';
import { selectOpenChats } from './open-chats.ts';

/** Adds `last_seq`, `last_activity_at` and `unread_count` to the rows of `selectOpenChats`. */
function selectChatActivity(sql: Sql, memberId: string): Fragment {
  return sql`
    select open_chat.*, counter.last_seq, coalesce(counter.last_message_at, open_chat.matched_at) as last_activity_at,
      case when counter.last_seq > coalesce(read_position.read_seq, 0) then (
        select count(*) from messages m
        where m.match_id = open_chat.match_id and m.seq > coalesce(read_position.read_seq, 0)
          and m.sender_id <> ${memberId} and m.status = 'visible'
      ) else 0 end as unread_count
    from (${selectOpenChats(sql, memberId)}) open_chat
    left join chat_counters counter on counter.match_id = open_chat.match_id
    left join chat_read_positions read_position
      on read_position.member_id = ${memberId} and read_position.match_id = open_chat.match_id`;
}

function buildLastMessageJson(sql: Sql): Fragment {
  return sql`(
    select json_build_object(
      'seq', m.seq, 'senderId', m.sender_id, 'createdAt', m.created_at,
      'kind', case when m.status = 'visible' then m.kind else 'hidden' end,
      'excerpt', case when m.status = 'visible' then left(m.text, 100) end,
      'phraseId', case when m.status = 'visible' then m.phrase_id end)
    from messages m where m.match_id = chat.match_id and m.seq = chat.last_seq)`;
}

export function selectChatPage(
  { sql }: Context,
  { cursor, limit }: ParsedInputOf<typeof chat.listChats>,
  viewer: Viewer,
): Fragment {
  const keyset = byTime(sql, ['chat.last_activity_at', 'chat.match_id'], cursor);
  const rows = sql`
    select ${keyset.cursor} as cursor, json_build_object(
      ${buildHeaderFields(sql)}, 'unreadCount', chat.unread_count, 'lastMessage', ${buildLastMessageJson(sql)}) as item
    from chat where ${keyset.isPastCursor} order by ${keyset.order}`;
  const totalFields = sql`'unreadCount', (select coalesce(sum(unread_count), 0) from chat)`;

  return sql`
    with chat as materialized (${selectChatActivity(sql, viewer.id)})
    ${pageJson(sql, limit, rows, totalFields)}`;
}
