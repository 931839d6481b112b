import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { literal } from '../../platform/db/paging.ts';
import { splitSearchWords } from '../../platform/search-text.ts';
import { cityJson } from './city-json.ts';

const maxResultCount = 30;

function selectSuggestedIds(sql: Sql): Fragment {
  // A loose index scan: one index probe for each city that has venues.
  return sql`
    with recursive venue_cities (id) as (
      select min(city_id) from venues where status = 'visible'
      union all
      select (select min(city_id) from venues where status = 'visible' and city_id > previous.id)
      from venue_cities previous where previous.id is not null)
    select c.id from cities c left join venue_cities v on v.id = c.id
    order by v.id is null, c.region_code <> 'CN', c.population desc`;
}

function selectMatchingIds(sql: Sql, query: string): Fragment {
  // "London, UK" and "上海市" name the cities London and 上海. The result holds no LIKE wildcard or quote.
  const prefix = splitSearchWords(query.replace(/[,，].*/, ''))
    .join('')
    .replace(/(?<=..)市$/, '');
  if (!prefix) return sql`select id from cities where false`;
  return sql`
    select id from cities
    where list_city_spellings(search_names, search_aliases) @@ ${`'${prefix}':*`}::tsquery
    order by population * case
      when search_names like ${`%|${prefix}|%`} then 20
      when search_aliases like ${`%|${prefix}|%`} then 2
      when search_names like ${`%|${prefix}%`} then 1
      else 0.001 end desc`;
}

/** Ranks by population, weighted by how well a name matches, so "york" lists York and New York first. */
export function selectCities({ sql }: Context, { query }: { query: string }): Fragment {
  const ids = query ? selectMatchingIds(sql, query) : selectSuggestedIds(sql);
  return sql`select ${jsonArray(
    sql,
    sql`select ${cityJson(sql, 'result.id')} from (${ids} limit ${literal(sql, maxResultCount)}) result`,
  )}`;
}
