import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { isVenueReadable, selectCurrentVenueId } from '../venues/index.ts';

/**
 * Whether the venue aliased `v` is `venueId`, or its replacement after a merge, and the viewer may read its
 * reviews. Editors may also read a hidden venue, to moderate it.
 */
export function isRequestedVenue(sql: Sql, venueId: string, viewerId: string): Fragment {
  return sql`v.id = ${selectCurrentVenueId(sql, venueId)} and (
    ${isVenueReadable(sql, viewerId)} or exists (select from users where id = ${viewerId} and role = 'editor'))`;
}
