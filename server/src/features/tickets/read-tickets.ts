import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { transportLimits } from '@expat/contract/core/limits';
import type { Ticket, tickets } from '@expat/contract/tickets';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { fetchJson, jsonArray } from '../../platform/db/json.ts';
import { byTime, literal, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import {
  buildEventSummaryJson,
  buildTicketStatusFields,
  getEndedCutoff,
  isSeatOccupied,
} from '../events/index.ts';
import { buildVenueAddressJson } from '../maps/index.ts';
import { qrPrefix } from './ticket-codes.ts';

/** A `Ticket`, over the aliases `t` and `e`. */
function buildTicketJson(sql: Sql, viewer: Viewer, now: Date): Fragment {
  return sql`json_build_object(
    ${buildTicketStatusFields(sql, now)},
    'admission', case when t.state in ('paid', 'checkedIn')
      then json_build_object('qrContent', ${qrPrefix} || t.token, 'shortCode', t.short_code) end,
    'checkedInAt', t.checked_in_at,
    'event', ${buildEventSummaryJson(sql, 'e.id', viewer.id, now)},
    'address', ${buildVenueAddressJson(sql, 'e.venue_id')})`;
}

export function selectTicket(
  { sql, clock }: Context,
  { ticketId }: { ticketId: string },
  viewer: Viewer,
): Fragment {
  return sql`
    select ${buildTicketJson(sql, viewer, clock.now())}
    from tickets t join events e on e.id = t.event_id
    where t.id = ${ticketId} and t.user_id = ${viewer.id}`;
}

export function fetchTicket(ctx: Context, ticketId: string, viewer: Viewer): Promise<Ticket> {
  return fetchJson(ctx.sql, selectTicket(ctx, { ticketId }, viewer));
}

export function selectUpcomingTickets({ sql, clock }: Context, _input: object, viewer: Viewer): Fragment {
  const now = clock.now();
  const limit = literal(sql, transportLimits.pageRows);
  const liveTickets = sql`
    select ${buildTicketJson(sql, viewer, now)}
    from tickets t join events e on e.id = t.event_id
    where t.user_id = ${viewer.id} and ${isSeatOccupied(sql, 't', now)} and e.starts_at > ${getEndedCutoff(now)}
    order by e.starts_at, e.id limit ${limit}`;
  const waitlistedEvents = sql`
    select ${buildEventSummaryJson(sql, 'e.id', viewer.id, now)}
    from waitlist_entries w join events e on e.id = w.event_id
    where w.member_id = ${viewer.id} and e.starts_at > ${now}
    order by e.starts_at, e.id limit ${limit}`;
  return sql`
    select json_build_object(
      'tickets', ${jsonArray(sql, liveTickets)}, 'waitlistedEvents', ${jsonArray(sql, waitlistedEvents)})`;
}

export function selectTicketHistory(
  { sql, clock }: Context,
  { cursor, limit }: ParsedInputOf<typeof tickets.listHistory>,
  viewer: Viewer,
): Fragment {
  const now = clock.now();
  const keyset = byTime(sql, ['t.created_at', 't.id'], cursor);
  return pageJson(
    sql,
    limit,
    sql`
      select ${buildTicketJson(sql, viewer, now)} as item, ${keyset.cursor} as cursor
      from tickets t join events e on e.id = t.event_id
      where t.user_id = ${viewer.id} and ${keyset.isPastCursor}
        and (t.state in ('refunding', 'refunded')
          or t.state in ('paid', 'checkedIn') and e.starts_at <= ${getEndedCutoff(now)})
      order by ${keyset.order}`,
  );
}
