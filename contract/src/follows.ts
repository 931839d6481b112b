import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { id } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { citySummary } from './geo.ts';
import { memberSummary } from './profiles.ts';

export const maxFollowingCount = 5000;

/** A member in a list that offers Follow. `isFollowing` is whether the caller follows them. */
export const followListItem = z.object({
  member: memberSummary,
  city: citySummary.nullable(),
  followerCount: z.int(),
  isFollowing: z.boolean(),
});
export type FollowListItem = z.infer<typeof followListItem>;

const followSide = z.enum(['followers', 'following']);
export type FollowSide = z.infer<typeof followSide>;

export const follows = {
  setFollowing: endpoint({
    method: 'PUT',
    path: '/members/:memberId/follow',
    summary: 'Follow or unfollow a member',
    access: 'member',
    input: z.object({ memberId: id, isFollowing: z.boolean() }),
    output: noContent,
  }),
  listFollows: endpoint({
    method: 'GET',
    path: '/members/:memberId/follows',
    summary: 'A member’s followers, or the members they follow, newest first',
    access: 'member',
    input: z.object({ memberId: id, side: followSide, ...paging }),
    output: pageOf(followListItem),
  }),
  listExperts: endpoint({
    method: 'GET',
    path: '/suggested-experts',
    summary: 'Experts to follow: those in the caller’s home city first, then by follower count',
    access: 'member',
    input: noInput,
    output: z.array(followListItem),
  }),
};

export const followsContract = {
  endpoints: follows,
  errors: { cannot_follow_self: 422, follow_limit_reached: 409 },
  events: {},
} satisfies FeatureContract;
