import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { members } from '@expat/contract/members';
import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { selectMemberPosts } from '../feed/index.ts';
import { isFollowedBy, selectFollowerCount, selectIfMemberVisible } from '../follows/index.ts';
import { isMatchBetween } from '../matching/index.ts';
import { buildProfileJson } from '../profiles/index.ts';
import { selectMemberReviews } from '../reviews/index.ts';
import { selectMemberStories } from '../stories/index.ts';

const previewSize = 2;

export function selectMemberPage(
  ctx: Context,
  { memberId }: ParsedInputOf<typeof members.getMember>,
  viewer: Viewer,
): Fragment {
  const { sql } = ctx;
  const preview = { memberId, limit: previewSize };
  // `u` is the member's row in the query of selectIfMemberVisible.
  const pageJson = sql`
    json_build_object(
      'profile', ${buildProfileJson(ctx, viewer.id)},
      'followerCount', ${selectFollowerCount(sql, 'u.id')},
      'followingCount', (select count(*) from follows where follower_id = u.id),
      'points', u.points,
      'isFollowing', ${isFollowedBy(sql, 'u.id', viewer.id)},
      'matchId', (select m.id from matches m where ${isMatchBetween(sql, viewer.id, memberId)} and m.state = 'active'),
      'reviews', (${selectMemberReviews(ctx, preview, viewer)}),
      'posts', (${selectMemberPosts(ctx, preview, viewer)}),
      'stories', (${selectMemberStories(ctx, preview, viewer)}))`;
  return selectIfMemberVisible(sql, memberId, viewer.id, pageJson);
}
