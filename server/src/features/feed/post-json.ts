import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { buildEventSummaryJson } from '../events/index.ts';
import { citySummaryJson } from '../geo/index.ts';
import { buildVideoJson } from '../media/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { buildVenueRowJson } from '../venues/index.ts';
import { visibleTo } from '../visibility/index.ts';

/** Whether the viewer may see the `posts` row aliased `p`. */
export function isPostVisible(sql: Sql, viewerId: string): Fragment {
  return visibleTo(sql, viewerId, { member: 'p.author_id', status: 'p.status' });
}

/** The `Post` of the `posts` row aliased `p`. `extraFields` are further `json_build_object` arguments. */
export function buildPostJson({ sql, clock }: Context, viewerId: string, extraFields?: Fragment): Fragment {
  // `isLiked` is a scalar subquery because PostgreSQL may plan EXISTS as a hash of all the viewer's likes.
  return sql`(
    select json_build_object(
      'id', p.id, 'author', ${memberSummaryJson(sql, 'p.author_id')}, 'text', p.text,
      'isHidden', p.status = 'hidden', 'editedAt', p.edited_at, 'createdAt', p.created_at, 'photos', p.photos_json,
      'video', case when p.video_id is not null then ${buildVideoJson(sql, 'p.video_id')} end,
      'venue', case when p.venue_id is not null then (
        select ${buildVenueRowJson(sql, viewerId)} from venues venue
        where venue.id = p.venue_id and venue.status <> 'hidden') end,
      'event', case when p.event_id is not null then ${buildEventSummaryJson(sql, 'p.event_id', viewerId, clock.now())} end,
      'city', ${citySummaryJson(sql, 'p.city_id')},
      'likeCount', coalesce(stats.like_count, 0), 'commentCount', coalesce(stats.comment_count, 0),
      'isLiked', (stats.like_count > 0) is true
        and (select true from post_likes where post_id = p.id and member_id = ${viewerId}) is true
      ${extraFields ? sql`, ${extraFields}` : sql``})
    from (select) single_row left join post_stats stats on stats.post_id = p.id)`;
}
