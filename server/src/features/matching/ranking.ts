import { matchingLimits, type Reason } from '@expat/contract/matching';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { literal } from '../../platform/db/paging.ts';
import { buildProfileJson } from '../profiles/index.ts';
import { venueSummaryJson } from '../venues/index.ts';
import { buildMatchKind } from './match-json.ts';

/** Each id that is in both array columns scores `points`, for up to `maxCount` ids. */
interface ProfileFactor {
  kind: Reason['kind'];
  columns: [candidate: string, viewer: string];
  points: number;
  maxCount: number;
}

// prettier-ignore
const profileFactors: ProfileFactor[] = [
  { kind: 'interests', columns: ['u.interests', 'me.interests'], points: 4, maxCount: 5 },
  { kind: 'tastes', columns: ['u.tastes', 'me.tastes'], points: 2, maxCount: 4 },
  { kind: 'countries', columns: ['u.countries_visited', 'me.countries_visited'], points: 1, maxCount: 4 },
  { kind: 'speaksWhatYouLearn', columns: ['u.languages_spoken', 'me.languages_learning'], points: 5, maxCount: 1 },
  { kind: 'learnsWhatYouSpeak', columns: ['u.languages_learning', 'me.languages_spoken'], points: 3, maxCount: 1 },
  { kind: 'languages', columns: ['u.languages_spoken', 'me.languages_spoken'], points: 2, maxCount: 1 },
];
const venueFactor = { points: 5, maxCount: 2 };
const maxReasons = 3;

// Venues in common cost index lookups for each candidate, so only this many of the best are checked.
const shortlistSize = 40;

function selectSharedIds({ columns: [candidate, viewer], maxCount }: ProfileFactor): string {
  return `select item from (select unnest(${candidate})) items (item) where item = any(${viewer}) limit ${maxCount}`;
}

function buildFactorScore(factor: ProfileFactor): string {
  const count = factor.maxCount === 1 ? '1' : `cardinality(array(${selectSharedIds(factor)}))`;
  return `case when ${factor.columns.join(' && ')} then ${factor.points} * ${count} else 0 end`;
}

// Built once, from the constants above only.
const profileScoreSql = profileFactors.map(buildFactorScore).join(' + ');
const profileReasonsSql = profileFactors
  .map((factor) => `('${factor.kind}', array_to_json(array(${selectSharedIds(factor)})), ${factor.points})`)
  .join(', ');

function buildActivityScore({ sql, clock }: Context): Fragment {
  const idleTime = sql`${clock.now()}::timestamptz - u.last_active_at`;
  return sql`case when ${idleTime} < '1 day' then 3 when ${idleTime} < '7 days' then 2
    when ${idleTime} < '30 days' then 1 else 0 end`;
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
  const venuesJson = jsonArray(
    sql,
    sql`select ${venueSummaryJson(sql, 'shared.id', viewerId)} from unnest(venue_ids) shared (id)`,
  );
  return jsonArray(
    sql,
    sql`
      select json_build_object('kind', kind, 'items', items)
      from (
        values ${sql.unsafe(profileReasonsSql)}
        union all
        select kind, ${venuesJson}, ${literal(sql, venueFactor.points)} from shared_venues where member_id = u.id
      ) reasons (kind, items, points)
      where json_array_length(items) > 0
      order by points * json_array_length(items) desc, points desc, kind
      limit ${literal(sql, maxReasons)}`,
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
      with shortlist as materialized (
        select u.id, u.last_active_at, ${sql.unsafe(profileScoreSql)} + ${buildActivityScore(ctx)} as score
        from users u where u.id = any(array(${candidateIds}))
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
          'profile', ${buildProfileJson(ctx, viewerId)}, 'matchKind', ${buildMatchKind(sql, 'me.id', 'u.id')},
          'reasons', ${buildReasonsJson(sql, viewerId)}, 'trip', ${tripJson ?? sql`null`})
        from users u where u.id = ranked.id)
      from ranked`,
  );
}
