import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { search } from '@expat/contract/search';
import type { Claims } from '../../platform/auth/tokens.ts';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { literal, pageJson } from '../../platform/db/paging.ts';
import { precompileRead, type Viewer } from '../../platform/http/route.ts';
import { roundPosition } from '../geo/index.ts';
import { buildVenueWithCityJson, formatFacet } from '../venues/index.ts';
import {
  createColumnOrder,
  createDistanceOrder,
  getSampleSize,
  type SortKey,
  type SortOrder,
} from './sort-order.ts';
import {
  buildTierQueries,
  combineQueries,
  excludeEarlierTiers,
  matchFacet,
  restrictToCity,
  type TextQuery,
} from './text-query.ts';

type SearchInput = ParsedInputOf<typeof search.findVenues>;

/** A search whose text, facets and cursor have been resolved to the tiers that remain to be listed. */
interface ResolvedSearch extends Pick<SearchInput, 'sort' | 'cityId' | 'lat' | 'lng' | 'tags' | 'limit'> {
  minRating: number | undefined;
  tiers: (TextQuery | null)[];
  firstTierIndex: number;
  /** Whether tier 0 matches whole names, which are never common. */
  hasWholeNameTier: boolean;
  /** The position within the first of `tiers`. */
  after: SortKey;
}

const firstSortKey: SortKey = { value: -(2 ** 31), id: '00000000-0000-0000-0000-000000000000' };

/** The disjoint conditions whose matches are listed one after another. Null matches every venue. */
function buildTiers({ query, sort, categories, priceLevels }: SearchInput): (TextQuery | null)[] {
  const filters = [
    categories.map((category) => formatFacet('category', category)),
    priceLevels.map((level) => formatFacet('price', level)),
  ]
    .filter((facets) => facets.length > 0)
    .map((facets) => combineQueries('|', facets.map(matchFacet)));
  if (!query) return [filters.length > 0 ? combineQueries('&', filters) : null];

  const tiers = buildTierQueries(query);
  if (tiers.length === 0) return [];
  return (sort === 'relevance' ? excludeEarlierTiers(tiers) : [combineQueries('|', tiers)]).map((tier) =>
    combineQueries('&', [tier, ...filters]),
  );
}

function createSortOrder(sql: Sql, { sort, cityId, lat = 0, lng = 0 }: ResolvedSearch): SortOrder {
  if (sort === 'distance') return createDistanceOrder(sql, roundPosition({ lat, lng }), cityId);
  return createColumnOrder(sql, sort === 'rating' ? 'v.rating_order' : 'v.popularity_order', cityId);
}

/**
 * Selects the first `limit + 1` matches of the tier at `index`. A term that is common in a sample fills the page
 * from the head of the sort order. Only otherwise does the GIN branch run, and then the term has few matches to sort.
 * The materialized CTEs are read on demand and keep the two strategies apart.
 */
function selectTierMatches(sql: Sql, input: ResolvedSearch, index: number): Fragment {
  const { cityId, tags, minRating } = input;
  const tier = input.tiers[index];
  const after = index === 0 ? input.after : firstSortKey;
  const order = createSortOrder(sql, input);
  const rowCount = literal(sql, input.limit + 1);
  const isMatch = sql`
    ${tier ? sql`v.search_words @@ ${tier.words}::tsquery` : sql`true`}
    ${minRating ? sql`and coalesce(v.avg_rating, 0) >= ${minRating}::numeric` : sql``}
    ${tags.length > 0 ? sql`and v.tags @> ${tags}::text[]` : sql``}`;

  const indexedMatches = sql`
    with all_matches as materialized (
      select v.id, ${order.value} as sort_value from venues v
      where v.status = 'visible' and ${isMatch}
        ${tier ? sql`and v.search_keys @@ ${tier.keys}::tsquery` : sql``}
        ${cityId && !tier ? sql`and array[v.city_id] @> array[${cityId}::integer]` : sql``})
    select * from all_matches where (sort_value, id) > (${after.value}::integer, ${after.id}::uuid)
    order by sort_value, id limit ${rowCount}`;
  if (input.hasWholeNameTier && input.firstTierIndex + index === 0) return indexedMatches;

  return sql`
    with head as materialized (select id, sort_value, ${isMatch} as is_match from (${order.selectHead(after)}) v),
    head_matches as materialized (
      select id, sort_value from head
      where is_match and exists (
        select from (select is_match from head limit ${literal(sql, getSampleSize(cityId))}) sample where is_match offset 1)
      limit ${rowCount})
    select * from head_matches where (select count(*) from head_matches) = ${rowCount}
    union all
    select * from (${indexedMatches}) matches where (select count(*) from head_matches) < ${rowCount}`;
}

function parseCursor(cursor: string | undefined): { tierIndex: number; after: SortKey } {
  if (!cursor) return { tierIndex: 0, after: firstSortKey };
  const [tierIndex, value, id = ''] = cursor.split('_');
  return { tierIndex: Number(tierIndex), after: { value: Number(value), id } };
}

function buildResultPage({ sql }: Context, input: ResolvedSearch, viewer: Viewer): Fragment {
  const selects = input.tiers.map((_, index) => {
    const matches = selectTierMatches(sql, input, index);
    return sql`select ${literal(sql, input.firstTierIndex + index)} as tier, * from (${matches}) matches`;
  });
  if (selects.length === 0) return sql`select json_build_object('items', '[]'::json, 'next', null)`;

  // UNION ALL runs its branches in order and stops at the limit, so a full page skips the later tiers.
  const results = selects.reduce((earlier, next) => sql`${earlier} union all ${next}`);
  return pageJson(
    sql,
    input.limit,
    sql`
      select ${buildVenueWithCityJson(sql, 'result.id', viewer.id, input.cityId)} as item, concat_ws('_', tier, sort_value, id) as cursor
      from (${results} limit ${literal(sql, input.limit + 1)}) result
      order by tier, sort_value, id`,
  );
}

const selectResultPage = precompileRead(buildResultPage, ['cityId', 'tags', 'minRating', 'tiers', 'after']);

export function selectVenueResults(ctx: Context, input: SearchInput, claims: Claims): Fragment {
  const { sort, cityId, lat, lng, tags, minRating, limit } = input;
  const { tierIndex: firstTierIndex, after } = parseCursor(input.cursor);
  const tiers = buildTiers(input)
    .slice(firstTierIndex)
    .map((tier) => (tier && cityId ? restrictToCity(tier, cityId) : tier));
  const hasWholeNameTier = sort === 'relevance' && input.query !== '';
  const options = { sort, cityId, lat, lng, tags, minRating: minRating || undefined, limit };
  return selectResultPage(ctx, { ...options, tiers, firstTierIndex, hasWholeNameTier, after }, claims);
}
