import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { literal } from '../../platform/db/paging.ts';
import { buildEventSummaryJson } from '../events/index.ts';
import { selectGuideSummaries } from '../guides/index.ts';
import { buildStorySummaryJson } from '../stories/index.ts';
import { visibleTo } from '../visibility/index.ts';

const railLength = 5;

const limitToRail = (sql: Sql, rows: Fragment): Fragment => sql`${rows} limit ${literal(sql, railLength)}`;

/** The next events that meet `condition` on the alias `e`, as an `EventSummary[]`. */
export function buildEventsRail({ sql, clock }: Context, viewerId: string, condition: Fragment): Fragment {
  const now = clock.now();
  const events = sql`
    select ${buildEventSummaryJson(sql, 'e.id', viewerId, now)} from events e
    where ${condition} and e.cancelled_at is null and e.starts_at > ${now} order by e.starts_at`;
  return jsonArray(sql, limitToRail(sql, events));
}

/** The newest guides that meet `condition` on the alias `g`, as a `GuideSummary[]`. */
export function buildGuidesRail(sql: Sql, viewerId: string, condition: Fragment): Fragment {
  return jsonArray(sql, limitToRail(sql, selectGuideSummaries(sql, viewerId, condition)));
}

function isStoryListed(sql: Sql, viewerId: string): Fragment {
  return sql`s.state = 'published' and ${visibleTo(sql, viewerId, { member: 's.author_id' })}`;
}

/** The ids of the newest stories with a venue tag that meets `condition` on the alias `tag`. */
export function selectTaggedStoryIds(sql: Sql, viewerId: string, condition: Fragment): Fragment {
  return limitToRail(
    sql,
    sql`
      select distinct on (tag.published_at, tag.story_id) tag.story_id as id
      from story_venues tag
      where ${condition} and tag.published_at is not null
        and (select ${isStoryListed(sql, viewerId)} from stories s where s.id = tag.story_id)
      order by tag.published_at desc, tag.story_id desc`,
  );
}

/** The ids of a city's newest stories, followed by the newest from anywhere. */
export function selectCityStoryIds(sql: Sql, viewerId: string, cityId: number): Fragment {
  const otherStories = sql`
    select s.id from stories s where ${isStoryListed(sql, viewerId)} and s.id <> all(array(select id from tagged))
    order by s.published_at desc, s.id desc`;
  return limitToRail(
    sql,
    sql`
      with tagged as (${selectTaggedStoryIds(sql, viewerId, sql`tag.city_id = ${cityId}`)})
      select id from tagged union all (${limitToRail(sql, otherStories)})`,
  );
}

/** The `StorySummary[]` of the `id` column that `storyIds` selects, in its order. */
export function buildStoriesRail(sql: Sql, storyIds: Fragment): Fragment {
  return jsonArray(sql, sql`select ${buildStorySummaryJson(sql, 'selected.id')} from (${storyIds}) selected`);
}
