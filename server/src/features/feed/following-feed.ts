import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { feed } from '@expat/contract/feed';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { byTime, literal, pageJson } from '../../platform/db/paging.ts';
import { precompileRead, type Viewer } from '../../platform/http/route.ts';
import { buildExpertsJson } from '../follows/index.ts';
import { buildPostJson, isPostVisible } from './post-json.ts';

const suggestedExpertCount = 8;
const maxFollowingCountForSuggestions = 4;
// Reading this many consecutive index entries costs less than one per-author index lookup.
const scannedPostsPerAuthor = 10;

/**
 * Two strategies in one statement. `recent` filters the newest posts of all members, which fills a page quickly
 * for a viewer who follows thousands. If its bounded scan falls short, `merged` merges each author's newest posts.
 */
function buildFollowingFeed(
  ctx: Context,
  { cursor, limit }: ParsedInputOf<typeof feed.listFollowing>,
  viewer: Viewer,
): Fragment {
  const { sql } = ctx;
  const keyset = byTime(sql, ['p.created_at', 'p.id'], cursor);
  const rowCount = literal(sql, limit + 1);
  const isVisible = isPostVisible(sql, viewer.id);

  const rows = sql`
    select (select ${buildPostJson(ctx, viewer.id)} from posts p where p.id = page.id) as item, page.cursor
    from (select p.id, ${keyset.cursor} as cursor from candidates p order by ${keyset.order}) page`;
  const suggestedExperts = cursor
    ? sql`'[]'::json`
    : sql`case when (select count(*) - 1 from authors) > ${literal(sql, maxFollowingCountForSuggestions)} then '[]'
        else ${buildExpertsJson(sql, viewer.id, { limit: suggestedExpertCount, excludesFollowed: true })} end`;

  // `is true` keeps the IN a hashed filter on the ordered scan, where a join would read the whole window.
  return sql`
    with authors as (
      select followee_id as id from follows where follower_id = ${viewer.id}
      union all
      select ${viewer.id}::uuid),
    recent as (
      select p.id, p.created_at
      from (
        select p.id, p.created_at, p.author_id, p.status from posts p where ${keyset.isPastCursor}
        order by ${keyset.order} limit (select count(*) * ${literal(sql, scannedPostsPerAuthor)} from authors)) p
      where (p.author_id in (select id from authors)) is true and ${isVisible}
      order by ${keyset.order} limit ${rowCount}),
    merged as (
      select p.id, p.created_at
      from authors, lateral (
        select p.id, p.created_at from posts p
        where p.author_id = authors.id and ${keyset.isPastCursor} and ${isVisible}
        order by ${keyset.order} limit ${rowCount}) p
      order by ${keyset.order} limit ${rowCount}),
    candidates as (
      select * from recent where (select count(*) from recent) = ${rowCount}
      union all
      select * from merged where (select count(*) from recent) < ${rowCount})
    ${pageJson(sql, limit, rows, sql`'suggestedExperts', ${suggestedExperts}`)}`;
}

export const selectFollowingFeed = precompileRead(buildFollowingFeed, []);
