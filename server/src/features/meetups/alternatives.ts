import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { meetups } from '@expat/contract/meetups';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { countIndependentReviews, selectOpenChats } from '../chat/index.ts';
import { venueSummaryJson } from '../venues/index.ts';
import { buildDislikedVenueIds, isRecommendable, selectPopularVenueIds } from './candidates.ts';

/** Venues that would carry no warning: those of the proposed venue's category first, then the nearest. */
export function selectAlternatives(
  { sql }: Context,
  { proposalId }: ParsedInputOf<typeof meetups.listAlternatives>,
  viewer: Viewer,
): Fragment {
  const alternatives = sql`
    select ${venueSummaryJson(sql, 'v.id', viewer.id)}
    from (${selectPopularVenueIds(sql, 'proposed.city_id')}) candidate join venues v using (id)
    where v.id <> proposed.id and v.avg_rating >= 3.5 and v.category <> 'hotel' and ${isRecommendable(sql)}
      and v.added_by is distinct from pair.proposer_id and ${countIndependentReviews(sql, 'pair.proposer_id')} > 0
    order by v.category <> proposed.category,
      (v.lat - proposed.lat) ^ 2 + ((v.lng - proposed.lng) * cosd(proposed.lat)) ^ 2, v.id
    limit 3`;

  return sql`
    with pair as materialized (
      select chat.user_a, chat.user_b, p.proposer_id, p.venue_id, ${buildDislikedVenueIds(sql)} as disliked_venue_ids
      from meet_proposals p join (${selectOpenChats(sql, viewer.id)}) chat using (match_id)
      where p.id = ${proposalId}
    )
    select ${jsonArray(sql, alternatives)} from pair join venues proposed on proposed.id = pair.venue_id`;
}
