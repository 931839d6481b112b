import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { buildEventSummaryJson } from '../events/index.ts';
import { buildVenueAddressJson } from '../maps/index.ts';
import { buildProvenance, venueSummaryJson } from '../venues/index.ts';

/** Counts the visible reviews of `venues v` by anyone but the given member and the member who added it. */
export function countIndependentReviews(sql: Sql, memberIdColumn: string): Fragment {
  return sql`(v.review_count - (
    select count(*) from reviews
    where venue_id = v.id and status = 'visible' and author_id in (${sql(memberIdColumn)}, v.added_by)))`;
}

/** The audience of a card: one JSON value is published to both members of its match. */
function selectMatchMemberIds(sql: Sql, matchIdColumn: string): Fragment {
  return sql`select unnest(array[user_a, user_b]) from matches where id = ${sql(matchIdColumn)}`;
}

/** The `background` of `meet_proposals proposal`. */
function buildBackgroundJson(sql: Sql): Fragment {
  return sql`(
    select json_build_object(
      'listing', ${buildProvenance(sql)},
      'independentReviewCount', independent.review_count,
      'usualSpendFen', v.usual_spend_fen,
      'warnings', array_remove(array[
        case when v.status <> 'visible' then 'unlisted' end,
        case when v.added_by = proposal.proposer_id then 'addedByProposer' end,
        case when independent.review_count = 0 then 'noIndependentReviews' end], null))
    from venues v, lateral (select ${countIndependentReviews(sql, 'proposal.proposer_id')} as review_count) independent
    where v.id = proposal.venue_id)`;
}

/** The `MeetProposal` at `now` of the id in a column. The column's alias cannot be `proposal`. */
export function buildProposalJson(sql: Sql, idColumn: string, now: Date): Fragment {
  return sql`(
    select json_build_object(
      'id', proposal.id, 'matchId', proposal.match_id, 'proposerId', proposal.proposer_id, 'at', proposal.at,
      'timeZone', (
        select cities.time_zone from venues join cities on cities.id = venues.city_id
        where venues.id = proposal.venue_id),
      'state', case when proposal.state = 'pending' and proposal.at <= ${now} then 'expired' else proposal.state end,
      'venue', ${venueSummaryJson(sql, 'proposal.venue_id', selectMatchMemberIds(sql, 'proposal.match_id'))},
      'address', ${buildVenueAddressJson(sql, 'proposal.venue_id')},
      'background', ${buildBackgroundJson(sql)})
    from meet_proposals proposal where proposal.id = ${sql(idColumn)})`;
}

/** The `EventInvite` at `now` of `messages m`. */
export function buildEventInviteJson(sql: Sql, now: Date): Fragment {
  const ticketHolderIds = sql`
    select tickets.user_id from matches pair
    join tickets on tickets.event_id = m.event_id and tickets.user_id = any(array[pair.user_a, pair.user_b])
    where pair.id = m.match_id and tickets.state in ('paid', 'checkedIn')`;
  return sql`
    json_build_object(
      'id', m.id, 'event', ${buildEventSummaryJson(sql, 'm.event_id', selectMatchMemberIds(sql, 'm.match_id'), now)},
      'ticketHolderIds', ${jsonArray(sql, ticketHolderIds)})`;
}
