import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { buildVenueAddressJson } from '../maps/index.ts';
import { buildSummaryFields, buildTicketStatusFields } from './event-json.ts';
import { isSeatOccupied, selectSeatCounts } from './seat-counts.ts';

export function selectEventDetail(
  { sql, clock }: Context,
  { eventId }: { eventId: string },
  viewer: Viewer,
): Fragment {
  const now = clock.now();
  return sql`
    select json_build_object(
      ${buildSummaryFields(sql, viewer.id)},
      'description', json_build_object('en', event.description_en, 'zh', event.description_zh),
      'address', ${buildVenueAddressJson(sql, 'event.venue_id')},
      'seatsVersion', event.seats_version,
      'waitlistCount', seats.waitlist_count,
      'waitlistPosition', (
        select nullif(count(*), 0)
        from waitlist_entries own
        join waitlist_entries ahead on ahead.event_id = own.event_id and ahead.sequence_number <= own.sequence_number
        where own.member_id = ${viewer.id} and own.event_id = event.id),
      'myTicket', (
        select json_build_object(${buildTicketStatusFields(sql, now)})
        from tickets t
        where t.event_id = event.id and t.user_id = ${viewer.id} and ${isSeatOccupied(sql, 't', now)}))
    from events event, lateral (${selectSeatCounts(sql, 'event', now)}) seats
    where event.id = ${eventId}`;
}
