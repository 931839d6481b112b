import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { selectOpenChat } from '../chat/index.ts';
import { buildDislikedVenueIds } from './candidates.ts';

/** Selects `city_id` for the home city and the unfinished trips of the `users` row aliased as `alias`. */
function selectMemberCities(sql: Sql, alias: string, now: Date): Fragment {
  return sql`
    select ${sql(alias)}.home_city_id as city_id
    union
    select city_id from trips where member_id = ${sql(alias)}.id and expires_at > ${now}`;
}

/** A city where both members live or will be, preferring the viewer's home. Without one, the viewer's home. */
function buildMeetingCityId(sql: Sql, now: Date): Fragment {
  return sql`coalesce((
    select city_id
    from ((${selectMemberCities(sql, 'viewer', now)}) intersect (${selectMemberCities(sql, 'partner', now)})) shared
    order by city_id <> viewer.home_city_id, city_id limit 1
  ), viewer.home_city_id)`;
}

/** Selects one row with what suggestions are ranked by, or no row unless the viewer can use the chat. */
export function selectPairProfile(sql: Sql, matchId: string, viewerId: string, now: Date): Fragment {
  return sql`
    select chat.user_a, chat.user_b, meeting.city_id, viewer.tastes as own_tastes,
      partner.tastes as their_tastes,
      array(select unnest(viewer.tastes) intersect select unnest(partner.tastes)) as shared_tastes,
      ${buildDislikedVenueIds(sql)} as disliked_venue_ids,
      array(
        select venue_id from saved_venues where member_id = viewer.id
        intersect
        select venue_id from saved_venues where member_id = partner.id
      ) as both_saved_ids,
      array(
        select venue_id from reviews
        where author_id = any(array[viewer.id, partner.id]) and rating >= 4 and status = 'visible'
        group by venue_id having count(*) = 2
      ) as both_rated_ids,
      array(
        select entry.venue_id
        from (
          select id from guides where city_id = meeting.city_id and status = 'visible' and not is_by_expert
          order by created_at desc limit 5
        ) guide join guide_venues entry on entry.guide_id = guide.id
      ) as editor_pick_ids
    from (${selectOpenChat(sql, matchId, viewerId)}) chat
    join users viewer on viewer.id = ${viewerId}
    join users partner on partner.id = chat.other_id,
    lateral (select ${buildMeetingCityId(sql, now)} as city_id offset 0) meeting`;
}
