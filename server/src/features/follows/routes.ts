import { transportLimits } from '@expat/contract/core/limits';
import { follows } from '@expat/contract/follows';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { followMember, unfollowMember } from './follow.ts';
import { buildExpertsJson, selectFollowPage } from './queries.ts';

export const followsFeature: Feature = {
  routes: [
    action(follows.setFollowing, (ctx, { memberId, isFollowing }, actor) =>
      isFollowing ? followMember(ctx, actor.id, memberId) : unfollowMember(ctx.sql, actor.id, memberId),
    ),
    read(follows.listFollows, selectFollowPage),
    read(
      follows.listExperts,
      ({ sql }, _input, viewer) =>
        sql`select ${buildExpertsJson(sql, viewer.id, { limit: transportLimits.pageRows, excludesFollowed: false })}`,
    ),
  ],
};
