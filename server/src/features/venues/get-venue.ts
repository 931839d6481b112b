import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { buildVenueWithCityJson } from './venue-json.ts';

/** Whether the viewer may see the venue `v`. A hidden venue stays visible to the member who added it. */
export function isVenueReadable(sql: Sql, viewerId: string): Fragment {
  return sql`(v.status in ('visible', 'closed') or v.status = 'hidden' and v.added_by = ${viewerId})`;
}

/** `venueId`, or the ID of the venue that it was merged into. */
export function selectCurrentVenueId(sql: Sql, venueId: string): Fragment {
  return sql`(select coalesce(merged_into, id) from venues where id = ${venueId})`;
}

export function selectVenue(sql: Sql, venueId: string, viewerId: string): Fragment {
  return sql`
    select ${buildVenueWithCityJson(sql, 'v.id', viewerId)} from venues v
    where v.id = ${selectCurrentVenueId(sql, venueId)} and ${isVenueReadable(sql, viewerId)}`;
}
