import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { meetups, SuggestionReason } from '@expat/contract/meetups';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { buildEventSummaryJson, selectSeatCounts } from '../events/index.ts';
import { cityJson } from '../geo/index.ts';
import { venueSummaryJson } from '../venues/index.ts';
import { isRecommendable, selectPopularVenueIds } from './candidates.ts';
import { selectPairProfile } from './pair-profile.ts';

/** The reasons that a venue can have, strongest first. */
const venueReasonKinds: SuggestionReason['kind'][] = [
  'bothSaved',
  'bothRatedHighly',
  'sharedTaste',
  'editorPick',
  'theirTaste',
  'ownTaste',
  'wellRated',
  'cafe',
];

/** The strongest reason why `venues v` suits `pair`, or null. A save by only one member is never used. */
function buildReasonKind(sql: Sql): Fragment {
  return sql`
    case
      when v.id = any(pair.both_saved_ids) then 'bothSaved'
      when v.id = any(pair.both_rated_ids) then 'bothRatedHighly'
      when v.avg_rating < 3 or v.category = 'hotel' then null
      when v.cuisines && pair.shared_tastes then 'sharedTaste'
      when v.id = any(pair.editor_pick_ids) then 'editorPick'
      when v.cuisines && pair.their_tastes then 'theirTaste'
      when v.cuisines && pair.own_tastes then 'ownTaste'
      when v.avg_rating >= 4 then 'wellRated'
      when v.category = 'cafe' then 'cafe'
    end`;
}

function buildReasonRank(sql: Sql): Fragment {
  return sql`array_position(${venueReasonKinds}::text[], ${buildReasonKind(sql)})`;
}

/** The `SuggestionReason` of `suggestion (reason_kind, cuisines)`. */
function buildReasonJson(sql: Sql): Fragment {
  return sql`
    json_strip_nulls(json_build_object('kind', suggestion.reason_kind, 'cuisine', (
      select cuisine from unnest(suggestion.cuisines) cuisine
      where cuisine = any(case suggestion.reason_kind
        when 'sharedTaste' then pair.shared_tastes
        when 'theirTaste' then pair.their_tastes
        when 'ownTaste' then pair.own_tastes
      end)
      limit 1)))`;
}

/** Venues with the same reason are ordered by their average rating, smoothed with two ratings of 3.5. */
function selectVenueSuggestions(sql: Sql, viewerId: string): Fragment {
  return sql`
    select json_build_object('venue', ${venueSummaryJson(sql, 'suggestion.id', viewerId)}, 'reason', ${buildReasonJson(sql)})
    from (
      select v.id, v.cuisines, ${buildReasonKind(sql)} as reason_kind
      from (
        select unnest(pair.both_saved_ids || pair.both_rated_ids || pair.editor_pick_ids) as id
        union (${selectPopularVenueIds(sql, 'pair.city_id')})
      ) candidate,
      lateral (select * from venues where id = candidate.id limit 1) v
      where v.city_id = pair.city_id and ${isRecommendable(sql)} and ${buildReasonKind(sql)} is not null
      order by ${buildReasonRank(sql)}, (v.rating_sum + 7.0) / (v.review_count + 2) desc, v.id
      limit 3
    ) suggestion`;
}

/** Among the city's next ten events with two seats left, the one whose venue has the strongest reason. */
function selectEventSuggestion(sql: Sql, viewerId: string, now: Date): Fragment {
  return sql`
    select json_build_object(
      'event', ${buildEventSummaryJson(sql, 'suggestion.id', viewerId, now)}, 'reason', ${buildReasonJson(sql)})
    from (
      select upcoming.id, v.cuisines, coalesce(nullif(${buildReasonKind(sql)}, 'cafe'), 'seatsForTwo') as reason_kind
      from (
        select e.id, e.venue_id, e.starts_at from events e, lateral (${selectSeatCounts(sql, 'e', now)}) seats
        where e.city_id = pair.city_id and e.cancelled_at is null and e.starts_at > ${now} and seats.seats_left >= 2
        order by e.starts_at, e.id limit 10
      ) upcoming
      join venues v on v.id = upcoming.venue_id
      where ${isRecommendable(sql)}
      order by ${buildReasonRank(sql)}, upcoming.starts_at
      limit 1
    ) suggestion`;
}

export function selectSuggestions(
  { sql, clock }: Context,
  { matchId }: ParsedInputOf<typeof meetups.getSuggestions>,
  viewer: Viewer,
): Fragment {
  const now = clock.now();
  return sql`
    with pair as materialized (${selectPairProfile(sql, matchId, viewer.id, now)})
    select json_build_object(
      'city', ${cityJson(sql, 'pair.city_id')},
      'venues', ${jsonArray(sql, selectVenueSuggestions(sql, viewer.id))},
      'event', (${selectEventSuggestion(sql, viewer.id, now)}))
    from pair`;
}
