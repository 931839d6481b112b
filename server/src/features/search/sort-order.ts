import type { Position } from '@expat/contract/geo';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { literal } from '../../platform/db/paging.ts';
import { buildDistanceSql, metresPerDegree } from '../geo/index.ts';

/** A position in a sort order. */
export interface SortKey {
  value: number;
  id: string;
}

export interface SortOrder {
  /** The ascending integer sort value of the venue `v`. */
  value: Fragment;
  /** Selects, from an index, a bounded run of venues that directly follow `after`, in order, with `sort_value`. */
  selectHead(after: SortKey): Fragment;
}

/** How many leading venues are tested to tell whether a term is common. Worldwide, a rarer term still has many matches. */
export const getSampleSize = (cityId: number | undefined): number => (cityId ? 120 : 500);

// Two matches in the sample predict a full page within this many samples.
const samplesPerHead = 10;
const neighbourCount = 400;

export function createColumnOrder(
  sql: Sql,
  column: 'v.popularity_order' | 'v.rating_order',
  cityId: number | undefined,
): SortOrder {
  // The worldwide indexes are on the bigint cast, which keeps the planner from using them within a city.
  const value = cityId ? sql`${sql(column)}` : sql`${sql(column)}::bigint`;
  return {
    value,
    // With the limit hidden in a subselect, the planner walks the index however few rows it expects.
    selectHead: (after) => sql`
      select v.id, v.search_words, v.tags, v.avg_rating, ${value} as sort_value from venues v
      where v.status = 'visible' ${cityId ? sql`and v.city_id = ${cityId}` : sql``}
        and (${value}, v.id) > (${after.value}::integer, ${after.id}::uuid)
      order by ${value}, v.id limit (select ${literal(sql, getSampleSize(cityId) * samplesPerHead)})`,
  };
}

export function createDistanceOrder(sql: Sql, origin: Position, cityId: number | undefined): SortOrder {
  const value = buildDistanceSql(sql, 'v', origin);
  return {
    value,
    // The GiST index orders by degrees, not metres. The run is cut at the largest radius in metres that the
    // fetched neighbours are certain to cover, which shrinks towards the poles and ends at the antimeridian.
    selectHead: (after) => sql`
      select * from (
        select *, least(max(degrees) over (), ${180 - Math.abs(origin.lng)}::float8) as covered_degrees
        from (
          select v.id, v.city_id, v.search_words, v.tags, v.avg_rating, ${value} as sort_value,
            point(v.lng, v.lat) <-> point(${origin.lng}::float8, ${origin.lat}::float8) as degrees
          from venues v where v.status = 'visible' order by degrees limit ${literal(sql, neighbourCount)}) neighbours) v
      where (sort_value, id) > (${after.value}::integer, ${after.id}::uuid)
        ${cityId ? sql`and city_id = ${cityId}` : sql``}
        and sort_value + 1 < covered_degrees * ${literal(sql, metresPerDegree)}
          * cosd(least(90, ${Math.abs(origin.lat)}::float8 + covered_degrees))
      order by sort_value, id`,
  };
}
