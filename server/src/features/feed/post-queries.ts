import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { feed } from '@expat/contract/feed';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { isFollowedBy, selectIfMemberVisible } from '../follows/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { visibleTo } from '../visibility/index.ts';
import { buildPostJson, isPostVisible } from './post-json.ts';

export function selectMemberPosts(
  ctx: Context,
  { memberId, cursor, limit }: ParsedInputOf<typeof feed.listByMember>,
  viewer: Viewer,
): Fragment {
  const { sql } = ctx;
  const keyset = byTime(sql, ['p.created_at', 'p.id'], cursor);
  const rows = sql`
    select ${buildPostJson(ctx, viewer.id)} as item, ${keyset.cursor} as cursor
    from posts p
    where p.author_id = ${memberId} and ${keyset.isPastCursor} and ${isPostVisible(sql, viewer.id)}
    order by ${keyset.order}`;
  return selectIfMemberVisible(sql, memberId, viewer.id, pageJson(sql, limit, rows));
}

export function selectPostWithComments(
  ctx: Context,
  { postId, cursor, limit }: ParsedInputOf<typeof feed.getPost>,
  viewer: Viewer,
): Fragment {
  const { sql } = ctx;
  const keyset = byTime(sql, ['c.created_at', 'c.id'], cursor, 'oldestFirst');
  const comments = sql`
    select ${keyset.cursor} as cursor, json_build_object(
      'id', c.id, 'author', ${memberSummaryJson(sql, 'c.author_id')}, 'text', c.text,
      'isHidden', c.status = 'hidden', 'editedAt', c.edited_at, 'createdAt', c.created_at) as item
    from comments c
    where c.post_id = p.id and ${keyset.isPastCursor}
      and ${visibleTo(sql, viewer.id, { member: 'c.author_id', status: 'c.status' })}
    order by ${keyset.order}`;
  const postFields = sql`
    'post', ${buildPostJson(ctx, viewer.id)}, 'isFollowingAuthor', ${isFollowedBy(sql, 'p.author_id', viewer.id)}`;

  return sql`
    select (${pageJson(sql, limit, comments, postFields)})
    from posts p where p.id = ${postId} and ${isPostVisible(sql, viewer.id)}`;
}
