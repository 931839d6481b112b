import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { buildEventSummaryJson } from '../events/index.ts';
import { citySummaryJson } from '../geo/index.ts';
import { buildVideoJson, photosJson } from '../media/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { venueSummaryJson } from '../venues/index.ts';
import { visibleTo } from '../visibility/index.ts';

/** Whether the viewer may see the `posts` row aliased `p`. */
export function isPostVisible(sql: Sql, viewerId: string): Fragment {
  return visibleTo(sql, viewerId, { member: 'p.author_id', status: 'p.status' });
}

/** The `json_build_object` arguments of a `Post`, over the `posts` row aliased `p`. */
export function buildPostFields({ sql, clock }: Context, viewerId: string): Fragment {
  // `isLiked` is a scalar subquery because PostgreSQL may plan EXISTS as a hash of all the viewer's likes.
  return sql`
    'id', p.id, 'author', ${memberSummaryJson(sql, 'p.author_id')}, 'text', p.text,
    'isHidden', p.status = 'hidden', 'editedAt', p.edited_at, 'createdAt', p.created_at,
    'photos', ${photosJson(sql, 'p.photos')},
    'video', case when p.video_id is not null then ${buildVideoJson(sql, 'p.video_id')} end,
    'venue', case when p.venue_id is not null and (select status from venues where id = p.venue_id) <> 'hidden'
      then ${venueSummaryJson(sql, 'p.venue_id', viewerId)} end,
    'event', case when p.event_id is not null then ${buildEventSummaryJson(sql, 'p.event_id', viewerId, clock.now())} end,
    'city', ${citySummaryJson(sql, 'p.city_id')},
    'likeCount', coalesce((select like_count from post_stats where post_id = p.id), 0),
    'commentCount', coalesce((select comment_count from post_stats where post_id = p.id), 0),
    'isLiked', coalesce((select true from post_likes where post_id = p.id and member_id = ${viewerId}), false)`;
}

/** The `Post` of the `posts` row aliased `p`. */
export function buildPostJson(ctx: Context, viewerId: string): Fragment {
  return ctx.sql`json_build_object(${buildPostFields(ctx, viewerId)})`;
}
