import { z } from 'zod';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { id, instant } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { memberSummary } from './profiles.ts';

export const safety = {
  blockMember: endpoint({
    method: 'PUT',
    path: '/blocks/:memberId',
    summary: 'Block a member, both ways and silently. It ends the match, follows and proposals',
    access: 'member',
    input: z.object({ memberId: id }),
    output: noContent,
  }),
  unblockMember: endpoint({
    method: 'DELETE',
    path: '/blocks/:memberId',
    summary: 'Remove a block that the caller made. Nothing that the block ended is restored',
    access: 'member',
    input: z.object({ memberId: id }),
    output: noContent,
  }),
  listBlocks: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'The members whom the caller has blocked, newest first',
    access: 'member',
    input: z.object(paging),
    output: pageOf(z.object({ member: memberSummary, blockedAt: instant })),
  }),
};

export const safetyContract = { endpoints: safety, errors: {}, events: {} } satisfies FeatureContract;
