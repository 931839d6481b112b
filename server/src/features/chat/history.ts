import type { chat } from '@expat/contract/chat';
import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { literal } from '../../platform/db/paging.ts';
import { precompileRead, type Viewer } from '../../platform/http/route.ts';
import { buildHeaderFields, buildMessageJson } from './message-json.ts';
import { selectOpenChat } from './open-chats.ts';

/** The cursor is the lowest `seq` of the previous page. `seq` has no gaps, so the page that reaches 1 is the last. */
function buildMessagePage(
  { sql, clock }: Context,
  { matchId, cursor, limit }: ParsedInputOf<typeof chat.listMessages>,
  viewer: Viewer,
): Fragment {
  return sql`
    select json_build_object(
      'header', json_build_object(${buildHeaderFields(sql)}), 'items', page.items, 'next', page.next)
    from (${selectOpenChat(sql, matchId, viewer.id)}) chat, (
      select coalesce(json_agg(item), '[]') as items, nullif(min(seq), 1)::text as next
      from (
        select m.seq, ${buildMessageJson(sql, clock.now())} as item from messages m
        where m.match_id = ${matchId} ${cursor ? sql`and m.seq < ${cursor}::integer` : sql``}
        order by m.seq desc limit ${literal(sql, limit)}
      ) newest
    ) page`;
}

export const selectMessagePage = precompileRead(buildMessagePage, ['matchId', 'cursor']);
