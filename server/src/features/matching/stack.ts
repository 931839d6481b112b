import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { matching } from '@expat/contract/matching';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { literal } from '../../platform/db/paging.ts';
import { precompileRead, type Viewer } from '../../platform/http/route.ts';
import { isEligible, selectDecidedIds } from './eligibility.ts';
import { buildOpenEventsJson } from './met-tonight.ts';
import { buildRankedCardsJson } from './ranking.ts';

type StackFilters = ParsedInputOf<typeof matching.getStack>;

// Only this many are scored, so the cost does not grow with the city. The rest follow as these are decided.
const maxCandidates = { residents: 100, likers: 20, visitors: 20 };
const maxLikesScanned = 200;

/** The most recently active residents, those who last liked the viewer, and the next visitors. */
function selectCandidateIds(ctx: Context, viewerId: string, filters: StackFilters): Fragment {
  const { sql } = ctx;
  const { cityId } = filters;
  const isCandidate = isEligible(ctx, viewerId, filters);
  const isResidentCandidate = cityId ? sql`u.home_city_id = ${cityId} and ${isCandidate}` : isCandidate;

  // With the limit hidden in a subselect, the planner walks the index however few residents it expects.
  const residentsAndLikers = sql`
    with decided as (${selectDecidedIds(ctx, viewerId)})
    (select u.id from users u where ${isResidentCandidate}
      order by u.last_active_at desc limit (select ${literal(sql, maxCandidates.residents)}))
    union all
    (select from_id from (
        select from_id from likes where to_id = ${viewerId} and value = 'like'
        order by created_at desc limit ${literal(sql, maxLikesScanned)}) liker
      where (select ${isResidentCandidate} from users u where u.id = liker.from_id)
      limit ${literal(sql, maxCandidates.likers)})`;
  if (!cityId) return residentsAndLikers;

  // OFFSET 0 keeps the eligibility test above the ordering, where it stops at the limit.
  return sql`
    ${residentsAndLikers}
    union all
    (select member_id from (
        select member_id from trips where city_id = ${cityId} and expires_at > ${ctx.clock.now()}
        order by starts_on offset 0) visitor
      where (select ${isCandidate} from users u where u.id = visitor.member_id)
      limit ${literal(sql, maxCandidates.visitors)})`;
}

function buildTripJson({ sql, clock }: Context, cityId: number): Fragment {
  return sql`(
    select json_build_object('startsOn', t.starts_on, 'endsOn', t.ends_on) from trips t
    where t.member_id = u.id and t.city_id = ${cityId} and t.expires_at > ${clock.now()}
    order by t.expires_at limit 1)`;
}

function buildStack(ctx: Context, filters: StackFilters, viewer: Viewer): Fragment {
  const candidateIds = selectCandidateIds(ctx, viewer.id, filters);
  const tripJson = filters.cityId ? buildTripJson(ctx, filters.cityId) : undefined;
  return ctx.sql`
    select json_build_object(
      'cards', ${buildRankedCardsJson(ctx, viewer.id, candidateIds, tripJson)},
      'metTonightEvents', ${buildOpenEventsJson(ctx, viewer.id)})
    from users me where me.id = ${viewer.id}`;
}

export const selectStack = precompileRead(buildStack, ['cityId', 'minAge', 'maxAge']);
