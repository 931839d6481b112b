import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { maps } from '@expat/contract/maps';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';

/** The `json_build_object` arguments of a `VenueMarker`, over the alias `located`. */
function buildMarkerFields(sql: Sql): Fragment {
  return sql`
    'id', located.id, 'nameEn', located.name_en, 'nameZh', located.name_zh, 'nameLocal', located.name_local,
    'namePinyin', located.name_pinyin, 'category', located.category, 'lat', located.lat, 'lng', located.lng`;
}

/** The `VenueAddress` of the id in a column, such as `p.venue_id`, or null. */
export function buildVenueAddressJson(sql: Sql, idColumn: string): Fragment {
  return sql`(
    select json_build_object(
      ${buildMarkerFields(sql)}, 'regionCode', (select region_code from cities where id = located.city_id),
      'addressEn', located.address_en, 'addressLocal', located.address_local, 'phone', located.phone)
    from venues located where located.id = ${sql(idColumn)})`;
}

export function selectVenueAddress(
  { sql }: Context,
  { venueId }: ParsedInputOf<typeof maps.getVenueAddress>,
  viewer: Viewer,
): Fragment {
  return sql`
    select ${buildVenueAddressJson(sql, 'v.id')} from venues v
    where v.id = ${venueId} and (v.status <> 'hidden' or v.added_by = ${viewer.id})`;
}

export function selectNearbyVenues(
  { sql }: Context,
  { lat, lng }: ParsedInputOf<typeof maps.listNearbyVenues>,
): Fragment {
  return sql`select ${jsonArray(
    sql,
    sql`
      select json_build_object(${buildMarkerFields(sql)}) from venues located
      where located.status = 'visible'
      order by point(located.lng, located.lat) <-> point(${lng}, ${lat}) limit 30`,
  )}`;
}
