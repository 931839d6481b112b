import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { cityJson } from '../geo/index.ts';
import { photoJson } from '../media/index.ts';

function listSummaryFields(sql: Sql): Fragment {
  return sql`
    'id', venue.id, 'nameEn', venue.name_en, 'nameZh', venue.name_zh, 'nameLocal', venue.name_local,
    'namePinyin', venue.name_pinyin, 'cityId', venue.city_id, 'lat', venue.lat, 'lng', venue.lng,
    'category', venue.category, 'cuisines', venue.cuisines, 'priceLevel', venue.price_level,
    'avgRating', venue.avg_rating, 'reviewCount', venue.review_count, 'cover', ${photoJson(sql, 'venue.cover_id')}`;
}

/** The `VenueSummary` of the id in a column, such as `p.venue_id`, or null. */
export function venueSummaryJson(sql: Sql, idColumn: string): Fragment {
  return sql`(
    select json_build_object(${listSummaryFields(sql)}) from venues venue where venue.id = ${sql(idColumn)})`;
}

/** The `VenueWithCity` of the ID in `idColumn`, or null. */
export function buildVenueWithCityJson(sql: Sql, idColumn: string): Fragment {
  return sql`(
    select json_build_object(${listSummaryFields(sql)}, 'city', ${cityJson(sql, 'venue.city_id')})
    from venues venue where venue.id = ${sql(idColumn)})`;
}
