import { z } from 'zod';
import { endpoint, type FeatureContract } from './core/endpoint.ts';
import { id } from './core/fields.ts';
import { pageOf } from './core/paging.ts';
import { post } from './feed.ts';
import { publicProfile } from './profiles.ts';
import { reviewWithVenue } from './reviews.ts';
import { storySummary } from './stories.ts';

const memberPage = z.object({
  profile: publicProfile,
  followerCount: z.int(),
  followingCount: z.int(),
  /** The lifetime total. */
  points: z.int(),
  isFollowing: z.boolean(),
  /** Set only while the caller and the member have an active match. */
  matchId: id.nullable(),
  reviews: pageOf(reviewWithVenue),
  posts: pageOf(post),
  stories: pageOf(storySummary),
});
export type MemberPage = z.infer<typeof memberPage>;

export const members = {
  getMember: endpoint({
    method: 'GET',
    path: '/members/:memberId',
    summary: 'A member’s profile, with their latest reviews, posts and stories',
    access: 'member',
    input: z.object({ memberId: id }),
    output: memberPage,
  }),
};

export const membersContract = { endpoints: members, errors: {}, events: {} } satisfies FeatureContract;
