import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { cityJson } from '../geo/index.ts';
import { type Audience, isUnblockedFor } from '../visibility/index.ts';

/** The cover `Photo` of the venue aliased `venue`, or null. A cover is a review's photo, so blocks apply to it. */
export function buildVenueCoverJson(sql: Sql, audience: Audience): Fragment {
  return sql`case when venue.cover_json is not null and ${isUnblockedFor(sql, audience, 'venue.cover_author_id')}
    then venue.cover_json end`;
}

function listSummaryFields(sql: Sql, audience: Audience): Fragment {
  return sql`
    'id', venue.id, 'nameEn', venue.name_en, 'nameZh', venue.name_zh, 'nameLocal', venue.name_local,
    'namePinyin', venue.name_pinyin, 'cityId', venue.city_id, 'lat', venue.lat, 'lng', venue.lng,
    'category', venue.category, 'cuisines', venue.cuisines, 'priceLevel', venue.price_level,
    'avgRating', venue.avg_rating, 'reviewCount', venue.review_count, 'cover', ${buildVenueCoverJson(sql, audience)}`;
}

/** The `VenueSummary` of the `venues` row aliased `venue`. */
export function buildVenueRowJson(sql: Sql, audience: Audience): Fragment {
  return sql`json_build_object(${listSummaryFields(sql, audience)})`;
}

/** The `VenueSummary` of the id in a column, such as `p.venue_id`, or null. */
export function venueSummaryJson(sql: Sql, idColumn: string, audience: Audience): Fragment {
  return sql`(select ${buildVenueRowJson(sql, audience)} from venues venue where venue.id = ${sql(idColumn)})`;
}

/** The `VenueWithCity` of the ID in `idColumn`, or null. With `commonCityId`, the city is built once for all rows. */
export function buildVenueWithCityJson(
  sql: Sql,
  idColumn: string,
  audience: Audience,
  commonCityId?: number,
): Fragment {
  const city = commonCityId
    ? sql`(select ${cityJson(sql, 'common.id')} from (select ${commonCityId}::integer as id) common)`
    : cityJson(sql, 'venue.city_id');
  return sql`(
    select json_build_object(${listSummaryFields(sql, audience)}, 'city', ${city})
    from venues venue where venue.id = ${sql(idColumn)})`;
}

/** Who vouches for the venue aliased `v`: 'verified', 'imported' or 'community'. */
export function buildProvenance(sql: Sql): Fragment {
  return sql`case
    when v.verified_at is not null then 'verified' when v.source = 'import' then 'imported' else 'community' end`;
}
