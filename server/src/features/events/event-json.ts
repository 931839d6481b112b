import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { photoJson } from '../media/index.ts';
import { venueSummaryJson } from '../venues/index.ts';
import type { Audience } from '../visibility/index.ts';
import { selectSeatCounts } from './seat-counts.ts';

/** The `json_build_object` arguments of an `EventSummary`, over the aliases `event` and `seats`. */
export function buildSummaryFields(sql: Sql, audience: Audience): Fragment {
  return sql`
    'id', event.id, 'title', json_build_object('en', event.title_en, 'zh', event.title_zh), 'kind', event.kind,
    'startsAt', event.starts_at, 'timeZone', (select time_zone from cities where id = event.city_id),
    'priceFen', event.price_fen, 'capacity', event.capacity, 'seatsTaken', seats.seats_taken,
    'seatsLeft', seats.seats_left, 'isCancelled', event.cancelled_at is not null,
    'cover', ${photoJson(sql, 'event.cover_id')}, 'venue', ${venueSummaryJson(sql, 'event.venue_id', audience)}`;
}

/** The `EventSummary` at `now` of the id in a column, such as `p.event_id`, or null. The column's alias cannot be `event`. */
export function buildEventSummaryJson(sql: Sql, idColumn: string, audience: Audience, now: Date): Fragment {
  return sql`(
    select json_build_object(${buildSummaryFields(sql, audience)})
    from events event, lateral (${selectSeatCounts(sql, 'event', now)}) seats
    where event.id = ${sql(idColumn)})`;
}

/** The `json_build_object` arguments of a `TicketStatus` at `now`, over the alias `t`. */
export function buildTicketStatusFields(sql: Sql, now: Date): Fragment {
  return sql`
    'id', t.id, 'state', case when t.hold_expires_at <= ${now} then 'released' else t.state end,
    'source', t.source, 'priceFen', t.price_fen,
    'holdExpiresAt', case when t.hold_expires_at > ${now} then t.hold_expires_at end`;
}
