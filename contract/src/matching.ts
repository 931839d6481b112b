import { z } from 'zod';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { id } from './core/fields.ts';
import { memberSummary } from './profiles.ts';

/** `dating` only while both members have that status. */
export const matchKind = z.enum(['friends', 'dating']);

/** `member` is the other person. The id is also the chat's id. */
const match = z.object({ id, kind: matchKind, member: memberSummary });
export type Match = z.infer<typeof match>;

export const matching = {
  endMatch: endpoint({
    method: 'DELETE',
    path: '/matches/:matchId',
    summary: 'Unmatch, which closes the chat for both members',
    access: 'member',
    input: z.object({ matchId: id }),
    output: noContent,
  }),
};

export const matchingContract = {
  endpoints: matching,
  errors: {},
  events: { matchCreated: match, matchEnded: z.object({ matchId: id }) },
} satisfies FeatureContract;
