import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** The ids of a city's first 300 venues by `popularity_order`. The limit makes the cost independent of its size. */
export function selectPopularVenueIds(sql: Sql, cityIdColumn: string): Fragment {
  return sql`
    select id from venues where city_id = ${sql(cityIdColumn)} and status = 'visible'
    order by popularity_order, id limit 300`;
}

/** The array of venue ids that either member of `chat` rated 2 or less. A hidden review still states its author's opinion. */
export function buildDislikedVenueIds(sql: Sql): Fragment {
  return sql`array(
    select venue_id from reviews where author_id = any(array[chat.user_a, chat.user_b]) and rating <= 2)`;
}

/**
 * Whether `venues v` may be recommended to `pair (user_a, user_b, disliked_venue_ids)`. An unverified venue
 * that either of them added is excluded, so that a member cannot make the app recommend their own bar.
 */
export function isRecommendable(sql: Sql): Fragment {
  return sql`(v.status = 'visible' and v.id <> all(pair.disliked_venue_ids)
    and (v.verified_at is not null or v.added_by is null or v.added_by not in (pair.user_a, pair.user_b)))`;
}
