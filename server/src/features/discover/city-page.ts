import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { discover } from '@expat/contract/discover';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { precompile } from '../../platform/db/precompile.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { venueSummaryJson } from '../venues/index.ts';
import { buildEventsRail, buildGuidesRail, buildStoriesRail, selectCityStoryIds } from './rails.ts';

function buildCityPage(
  ctx: Context,
  { cityId }: ParsedInputOf<typeof discover.getCityPage>,
  viewer: Viewer,
): Fragment {
  const { sql } = ctx;
  // Scores are up to five minutes old, so the venue's current status and city are checked here.
  const trending = sql`
    select t.venue_id from trending_venues t
    where t.city_id = ${cityId}
      and (select status = 'visible' and city_id = t.city_id from venues where id = t.venue_id)
    order by t.score desc, t.venue_id limit 8`;
  const otherVenues = sql`
    select ${venueSummaryJson(sql, 'v.id', viewer.id)} from venues v
    where v.city_id = ${cityId} and v.status = 'visible' and v.id <> all(array(select venue_id from trending))
    order by v.popularity_order, v.id limit 6`;

  return sql`
    with trending as (${trending})
    select json_build_object(
      'trendingVenues', ${jsonArray(sql, sql`select ${venueSummaryJson(sql, 'trending.venue_id', viewer.id)} from trending`)},
      'otherVenues', ${jsonArray(sql, otherVenues)},
      'events', ${buildEventsRail(ctx, viewer.id, sql`e.city_id = ${cityId}`)},
      'lists', ${buildGuidesRail(sql, viewer.id, sql`g.city_id = ${cityId} and g.kind = 'list'`)},
      'guides', ${buildGuidesRail(sql, viewer.id, sql`g.city_id = ${cityId} and g.kind = 'guide'`)},
      'stories', ${buildStoriesRail(sql, selectCityStoryIds(sql, viewer.id, cityId))})
    from cities where id = ${cityId}`;
}

export const selectCityPage = precompile(buildCityPage, ['cityId']);
