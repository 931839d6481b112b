import { type SavedVenue, venueLimits } from '@expat/contract/venues';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql, Transaction } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { lockName } from '../../platform/db/locks.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { buildVenueAddressJson } from '../maps/index.ts';
import { isVenueReadable, selectCurrentVenueId } from './get-venue.ts';
import { buildVenueWithCityJson } from './venue-json.ts';

function buildSavedVenueJson(sql: Sql, viewerId: string): Fragment {
  return sql`json_build_object(
    'venue', ${buildVenueWithCityJson(sql, 'v.id', viewerId)}, 'address', ${buildVenueAddressJson(sql, 'v.id')},
    'isClosed', v.status = 'closed')`;
}

export function selectSavedVenues({ sql }: Context, _input: object, viewer: Viewer): Fragment {
  return sql`select ${jsonArray(
    sql,
    sql`
      select ${buildSavedVenueJson(sql, viewer.id)} from saved_venues s join venues v on v.id = s.venue_id
      where s.member_id = ${viewer.id} and ${isVenueReadable(sql, viewer.id)}
      order by s.created_at desc, s.venue_id desc`,
  )}`;
}

export async function saveVenue(
  ctx: Context,
  { venueId }: { venueId: string },
  viewer: Viewer,
): Promise<SavedVenue> {
  return ctx.sql.begin(async (tx) => {
    await lockName(tx, `saved venues ${viewer.id}`);
    // FOR SHARE waits for a merge in progress, which would otherwise miss the new row.
    const { item, otherCount } = found(
      await tx<{ item: SavedVenue; otherCount: number }[]>`
        select ${buildSavedVenueJson(tx, viewer.id)} as item,
          (select count(*) from saved_venues where member_id = ${viewer.id} and venue_id <> v.id) as other_count
        from venues v
        where v.id = ${selectCurrentVenueId(tx, venueId)} and ${isVenueReadable(tx, viewer.id)}
        for share of v`,
    );
    if (otherCount >= venueLimits.savedCount)
      throw new Refusal('too_many_saved_venues', { max: venueLimits.savedCount });
    await tx`
      insert into saved_venues (member_id, venue_id, created_at)
      values (${viewer.id}, ${item.venue.id}, ${ctx.clock.now()}) on conflict do nothing`;
    return item;
  });
}

export async function unsaveVenue(
  { sql }: Context,
  { venueId }: { venueId: string },
  viewer: Viewer,
): Promise<void> {
  await sql`delete from saved_venues where member_id = ${viewer.id} and venue_id = ${selectCurrentVenueId(sql, venueId)}`;
}

export async function moveSavesToVenue(
  tx: Transaction,
  sourceVenueId: string,
  targetVenueId: string,
): Promise<void> {
  await tx`
    with moved as (delete from saved_venues where venue_id = ${sourceVenueId} returning member_id, created_at)
    insert into saved_venues (member_id, venue_id, created_at)
    select member_id, ${targetVenueId}, created_at from moved on conflict do nothing`;
}
