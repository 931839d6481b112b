import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { discover } from '@expat/contract/discover';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { precompileRead, type Viewer } from '../../platform/http/route.ts';
import { buildVenueRowJson } from '../venues/index.ts';
import { buildEventsRail, buildGuidesRail, buildStoriesRail, selectCityStoryIds } from './rails.ts';

function buildCityPage(
  ctx: Context,
  { cityId }: ParsedInputOf<typeof discover.getCityPage>,
  viewer: Viewer,
): Fragment {
  const { sql } = ctx;
  // Scores are up to five minutes old, so the venue's current status and city are checked here.
  // `is true` keeps the lookup on the primary key.
  const trending = sql`
    select t.venue_id, listed.item
    from trending_venues t, lateral (
      select ${buildVenueRowJson(sql, viewer.id)} as item from venues venue
      where venue.id = t.venue_id and (venue.status = 'visible' and venue.city_id = t.city_id) is true limit 1) listed
    where t.city_id = ${cityId} order by t.score desc, t.venue_id limit 8`;
  const otherVenues = sql`
    select ${buildVenueRowJson(sql, viewer.id)} from venues venue
    where venue.city_id = ${cityId} and venue.status = 'visible' and venue.id <> all(array(select venue_id from trending))
    order by venue.popularity_order, venue.id limit 6`;

  return sql`
    with trending as (${trending})
    select json_build_object(
      'trendingVenues', ${jsonArray(sql, sql`select item from trending`)},
      'otherVenues', ${jsonArray(sql, otherVenues)},
      'events', ${buildEventsRail(ctx, viewer.id, sql`e.city_id = ${cityId}`)},
      'lists', ${buildGuidesRail(sql, viewer.id, sql`g.city_id = ${cityId} and g.kind = 'list'`)},
      'guides', ${buildGuidesRail(sql, viewer.id, sql`g.city_id = ${cityId} and g.kind = 'guide'`)},
      'stories', ${buildStoriesRail(sql, selectCityStoryIds(sql, viewer.id, cityId))})
    from cities where id = ${cityId}`;
}

export const selectCityPage = precompileRead(buildCityPage, ['cityId']);
