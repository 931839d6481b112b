import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { cityJson } from '../geo/index.ts';
import { photoJson } from '../media/index.ts';
import { type Audience, isUnblockedFor } from '../visibility/index.ts';

/** The cover `Photo` of the venue aliased `venue`, or null. A cover is a review's photo, so blocks apply to it. */
export function buildVenueCoverJson(sql: Sql, audience: Audience): Fragment {
  return photoJson(sql, 'venue.cover_id', isUnblockedFor(sql, audience, 'photo.owner_id'));
}

function listSummaryFields(sql: Sql, audience: Audience): Fragment {
  return sql`
    'id', venue.id, 'nameEn', venue.name_en, 'nameZh', venue.name_zh, 'nameLocal', venue.name_local,
    'namePinyin', venue.name_pinyin, 'cityId', venue.city_id, 'lat', venue.lat, 'lng', venue.lng,
    'category', venue.category, 'cuisines', venue.cuisines, 'priceLevel', venue.price_level,
    'avgRating', venue.avg_rating, 'reviewCount', venue.review_count, 'cover', ${buildVenueCoverJson(sql, audience)}`;
}

/** The `VenueSummary` of the id in a column, such as `p.venue_id`, or null. */
export function venueSummaryJson(sql: Sql, idColumn: string, audience: Audience): Fragment {
  return sql`(
    select json_build_object(${listSummaryFields(sql, audience)}) from venues venue where venue.id = ${sql(idColumn)})`;
}

/** The `VenueWithCity` of the ID in `idColumn`, or null. */
export function buildVenueWithCityJson(sql: Sql, idColumn: string, audience: Audience): Fragment {
  return sql`(
    select json_build_object(${listSummaryFields(sql, audience)}, 'city', ${cityJson(sql, 'venue.city_id')})
    from venues venue where venue.id = ${sql(idColumn)})`;
}
