import { matchingLimits } from '@expat/contract/matching';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { literal } from '../../platform/db/paging.ts';
import { buildProfileJson } from '../profiles/index.ts';
import { venueSummaryJson } from '../venues/index.ts';
import { deriveMatchKind } from './match-json.ts';
import { factorScoresSql, profileScoreSql, sharedIdsSql, viewerSetsSql } from './profile-factors.ts';

const venueFactor = { points: 5, maxCount: 2 };
const maxReasons = 3;

// Venues in common cost index lookups for each candidate, so only this many of the best are checked.
const shortlistSize = 40;

/** 3 points for activity within a day, 2 within a week and 1 within 30 days. */
function buildActivityScore({ sql, clock }: Context): Fragment {
  const idleTime = sql`${clock.now()}::timestamptz - u.last_active_at`;
  return sql`3 - width_bucket(${idleTime}, '{1 day, 7 days, 30 days}'::interval[])`;
}

/** The venues that the member in `idColumn` saved or rated 4 or more, each with its reason kind. */
function selectFavouriteVenues(sql: Sql, idColumn: string): Fragment {
  return sql`
    select 'savedVenues' as kind, venue_id from saved_venues where member_id = ${sql(idColumn)}
    union all
    select 'ratedVenues', venue_id from reviews where author_id = ${sql(idColumn)} and rating >= 4 and status = 'visible'`;
}

/**
 * A save is private unless both made it, so a save is never paired with a rating. The coalesce names both
 * sides of the join, so PostgreSQL looks a venue up only after it has matched.
 */
function selectSharedVenues(sql: Sql): Fragment {
  return sql`
    select s.id as member_id, theirs.kind,
      (array_agg(theirs.venue_id order by theirs.venue_id))[:${literal(sql, venueFactor.maxCount)}] as venue_ids
    from shortlist s
    cross join lateral (${selectFavouriteVenues(sql, 's.id')}) theirs
    join viewer_venues using (kind, venue_id)
    where (
      select v.status = 'visible' and not exists (
        select from reviews r where r.author_id in (me.id, s.id) and r.venue_id = v.id and r.rating <= 2)
      from venues v where v.id = coalesce(theirs.venue_id, viewer_venues.venue_id))
    group by s.id, theirs.kind`;
}

function buildReasonsJson(sql: Sql, viewerId: string): Fragment {
  const venuePoints = literal(sql, venueFactor.points);
  const venuesJson = jsonArray(
    sql,
    sql`select ${venueSummaryJson(sql, 'shared.id', viewerId)} from unnest(venue_ids) shared (id)`,
  );
  return jsonArray(
    sql,
    sql`
      select json_build_object('kind', kind, 'items', coalesce(${sql.unsafe(sharedIdsSql)}, ${venuesJson}))
      from (
        select *, null::uuid[] as venue_ids from (${sql.unsafe(factorScoresSql)}) factors where score > 0
        union all
        select kind, ${venuePoints}, ${venuePoints} * cardinality(venue_ids), venue_ids
        from shared_venues where member_id = u.id
        order by score desc, points desc, kind limit ${literal(sql, maxReasons)}) reasons`,
  );
}

/**
 * The `StackCard[]` of the best of `candidateIds`, a select of member ids, for the row `users me`.
 * `tripJson` is the trip to show for the row `users u`.
 */
export function buildRankedCardsJson(
  ctx: Context,
  viewerId: string,
  candidateIds: Fragment,
  tripJson?: Fragment,
): Fragment {
  const { sql } = ctx;
  return jsonArray(
    sql,
    sql`
      with viewer_sets as materialized (select ${sql.unsafe(viewerSetsSql)}
      ), shortlist as materialized (
        select u.id, u.last_active_at, ${sql.unsafe(profileScoreSql)} + ${buildActivityScore(ctx)} as score
        from viewer_sets, users u where u.id = any(array(${candidateIds}))
        order by score desc, u.last_active_at desc, u.id
        limit ${literal(sql, shortlistSize)}
      ), viewer_venues as materialized (${selectFavouriteVenues(sql, 'me.id')}
      ), shared_venues as materialized (${selectSharedVenues(sql)}
      ), ranked as (
        select s.id from shortlist s
        order by s.score + ${literal(sql, venueFactor.points)} * (
            select coalesce(sum(cardinality(venue_ids)), 0) from shared_venues where member_id = s.id) desc,
          s.last_active_at desc, s.id
        limit ${literal(sql, matchingLimits.stackSize)})
      select (
        select json_build_object(
          'profile', ${buildProfileJson(ctx, viewerId)}, 'matchKind', ${deriveMatchKind(sql, sql`array[me.status, u.status]`)},
          'reasons', ${buildReasonsJson(sql, viewerId)}, 'trip', ${tripJson ?? sql`null`})
        from viewer_sets, users u where u.id = ranked.id)
      from ranked`,
  );
}
