import { z } from 'zod';
import { endpoint, type FeatureContract, noInput } from './core/endpoint.ts';
import { instant } from './core/fields.ts';
import { memberSummary } from './profiles.ts';

export const pointValues = { review: 10, story: 20, post: 2, checkIn: 15 } as const;
export type PointKind = keyof typeof pointValues;

export const leaderboardTimeZone = 'Asia/Shanghai';

const leaderboardEntry = z.object({ rank: z.int(), points: z.int(), member: memberSummary });
export type LeaderboardEntry = z.infer<typeof leaderboardEntry>;

const leaderboard = z.object({
  startsAt: instant,
  resetsAt: instant,
  entries: z.array(leaderboardEntry),
  /** `rank` is null without points this month. */
  own: leaderboardEntry.extend({ rank: z.int().nullable() }),
  lastMonthWinners: z.array(leaderboardEntry),
});
export type Leaderboard = z.infer<typeof leaderboard>;

export const points = {
  getLeaderboard: endpoint({
    method: 'GET',
    path: '/leaderboard',
    summary: 'This month’s top 50, the caller’s rank and last month’s winners',
    access: 'member',
    input: noInput,
    output: leaderboard,
  }),
};

export const pointsContract = { endpoints: points, errors: {}, events: {} } satisfies FeatureContract;
