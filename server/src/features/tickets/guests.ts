import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { type Guest, parseShortCode, type tickets } from '@expat/contract/tickets';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { fetchJson } from '../../platform/db/json.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { buildEventSummaryJson } from '../events/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';

/** A `Guest`, over the alias `t`. Blocks do not apply: a guest who blocked the editor must still be admitted. */
function buildGuestJson(sql: Sql): Fragment {
  return sql`json_build_object(
    'ticketId', t.id, 'member', ${memberSummaryJson(sql, 't.user_id')}, 'shortCode', t.short_code,
    'isComplimentary', t.source = 'complimentary', 'checkedInAt', t.checked_in_at)`;
}

export function fetchGuest(sql: Sql, ticketId: string): Promise<Guest> {
  return fetchJson(sql, sql`select ${buildGuestJson(sql)} from tickets t where t.id = ${ticketId}`);
}

/** Whether the display name of the user aliased as `u` contains `search`, ignoring case, width and accents. */
function hasNameMatch(sql: Sql, search: string): Fragment {
  const foldText = (text: Fragment): Fragment =>
    sql`lower(regexp_replace(normalize(${text}, nfkd), '[\u0300-\u036f]', '', 'g'))`;
  return sql`strpos(${foldText(sql`u.display_name`)}, ${foldText(sql`${search}::text`)}) > 0`;
}

export function selectGuestPage(
  { sql, clock }: Context,
  { eventId, search, cursor, limit }: ParsedInputOf<typeof tickets.listGuests>,
  editor: Viewer,
): Fragment {
  const keyset = byTime(sql, ['t.created_at', 't.id'], cursor);
  const isGuest = sql`t.event_id = ${eventId} and t.state in ('paid', 'checkedIn')`;
  const matchesSearch = search
    ? sql`(t.short_code = ${parseShortCode(search) ?? null}
        or (select ${hasNameMatch(sql, search)} from users u where u.id = t.user_id))`
    : sql`true`;
  const rows = sql`
    select ${buildGuestJson(sql)} as item, ${keyset.cursor} as cursor
    from tickets t where ${isGuest} and ${matchesSearch} and ${keyset.isPastCursor}
    order by ${keyset.order}`;
  const extraFields = sql`
    'event', ${buildEventSummaryJson(sql, 'e.id', editor.id, clock.now())},
    'guestCount', (select count(*) from tickets t where ${isGuest}),
    'checkedInCount', (select count(*) from tickets t where ${isGuest} and t.state = 'checkedIn')`;
  return sql`select (${pageJson(sql, limit, rows, extraFields)}) from events e where e.id = ${eventId}`;
}
