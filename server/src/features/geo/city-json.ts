import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** The `CitySummary` of the id in a column, such as `p.city_id`. */
export function citySummaryJson(sql: Sql, idColumn: string): Fragment {
  return sql`(
    select json_build_object('id', city.id, 'nameEn', city.name_en, 'nameZh', city.name_zh)
    from cities city where city.id = ${sql(idColumn)})`;
}

/** The whole `City` of the id in a column. */
export function cityJson(sql: Sql, idColumn: string): Fragment {
  return sql`(
    select json_build_object(
      'id', city.id, 'nameEn', city.name_en, 'nameZh', city.name_zh, 'regionCode', city.region_code,
      'timeZone', city.time_zone, 'lat', city.lat, 'lng', city.lng)
    from cities city where city.id = ${sql(idColumn)})`;
}
