import type { Fragment, Sql } from '../../platform/db/connection.ts';

/**
 * The id of the venue whose page and reviews `venueId` refers to, following a merge. Null for a hidden venue,
 * unless the viewer added it or is an editor.
 */
export function selectReadableVenueId(sql: Sql, venueId: string, viewerId: string): Fragment {
  return sql`(
    select resolved.id from venues requested
    join venues resolved on resolved.id = coalesce(requested.merged_into, requested.id)
    where requested.id = ${venueId} and (
      resolved.status <> 'hidden' or resolved.added_by = ${viewerId}
      or exists (select from users where id = ${viewerId} and role = 'editor')))`;
}
