import { z } from 'zod';
import { endpoint, type FeatureContract, noContent } from './core/endpoint.ts';
import { id, instant } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { text } from './core/text.ts';
import { reportReason, reportTargetType } from './labels/reports.ts';
import { memberSummary } from './profiles.ts';

export const maxReportNoteLength = 500;

export const safety = {
  createReport: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report content to the editors. Open reports from three members hide it until an editor decides',
    access: 'member',
    input: z.object({
      id,
      targetType: reportTargetType,
      targetId: id,
      reason: reportReason,
      note: text({ max: maxReportNoteLength }).default(''),
      /** For a profile or message: also show editors the latest messages between reporter and author. */
      includesChat: z.boolean().default(false),
    }),
    /** `author` is null if the reporter cannot block them: there is none, or a block already exists. */
    output: z.object({ author: memberSummary.nullable() }),
  }),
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

export const safetyContract = {
  endpoints: safety,
  errors: { own_content: 403 },
  events: {},
} satisfies FeatureContract;
