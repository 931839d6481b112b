import { z } from 'zod';
import { endpoint, type FeatureContract, noContent, noInput } from './core/endpoint.ts';
import { bilingual, id, instant } from './core/fields.ts';
import { pageOf, paging } from './core/paging.ts';
import { line } from './core/text.ts';
import { editorAction } from './labels/editor-actions.ts';
import { reportReason, reportTargetType } from './labels/reports.ts';
import { video } from './media.ts';
import { memberSummary } from './profiles.ts';

/** Any kind of reported content, in one shape. */
const reportedContent = z.object({
  title: z.string().nullable(),
  text: z.string(),
  rating: z.int().nullable(),
  photoIds: z.array(id),
  videos: z.array(video),
});
export type ReportedContent = z.infer<typeof reportedContent>;

const chatExcerpt = z.array(
  z.object({
    id,
    isFromReporter: z.boolean(),
    text: z.string().nullable(),
    photoId: id.nullable(),
    createdAt: instant,
  }),
);
export type ChatExcerpt = z.infer<typeof chatExcerpt>;

const contentVersion = z.hash('md5');

/** A case groups all reports about one target. */
const caseBase = z.object({
  id,
  targetType: reportTargetType,
  targetId: id,
  state: z.enum(['open', 'hidden', 'kept']),
  isHidden: z.boolean(),
  author: memberSummary.nullable(),
  /** How many different members have an open report. */
  reporterCount: z.int(),
  stateChangedAt: instant,
});

const caseSummary = caseBase.extend({
  /** Null once the content is deleted. */
  excerpt: z.string().nullable(),
  reasons: z.array(reportReason),
});
export type CaseSummary = z.infer<typeof caseSummary>;

const memberRecord = memberSummary.extend({
  isEditor: z.boolean(),
  isSuspended: z.boolean(),
  hiddenCaseCount: z.int(),
  createdAt: instant,
});
export type MemberRecord = z.infer<typeof memberRecord>;

const caseDetail = caseBase.extend({
  author: memberRecord.nullable(),
  /** The content as it is now. Null once it is deleted. */
  current: z
    .object({ content: reportedContent, version: contentVersion, linkPath: z.string().nullable() })
    .nullable(),
  /** What open reports captured, where it differs from the current content. */
  snapshots: z.array(z.object({ content: reportedContent, version: contentVersion })),
  /** The newest 50. */
  reports: z.array(
    z.object({
      id,
      reporter: memberSummary.nullable(),
      reason: reportReason,
      note: z.string(),
      state: z.enum(['open', 'closed']),
      chatExcerpt,
      createdAt: instant,
    }),
  ),
});
export type CaseDetail = z.infer<typeof caseDetail>;

const logEntry = z.object({
  id,
  editor: memberSummary.nullable(),
  action: editorAction,
  /** Null once the target is deleted. */
  target: z.object({ name: bilingual.nullable(), linkPath: z.string().nullable() }).nullable(),
  createdAt: instant,
});
export type LogEntry = z.infer<typeof logEntry>;

const queueCounts = z.object({
  openCases: z.int(),
  unverifiedVenues: z.int(),
  waitingPayouts: z.int(),
  failedRefunds: z.int(),
});
export type QueueCounts = z.infer<typeof queueCounts>;

/** `version` is what the editor saw, null for deleted content. A later edit makes the request fail. */
const approvalInput = z.object({ caseId: id, version: contentVersion.nullable() });

export const moderation = {
  countQueues: endpoint({
    method: 'GET',
    path: '/moderation/queue-counts',
    summary: 'How many items in each queue await an editor, counted up to 100',
    access: 'editor',
    input: noInput,
    output: queueCounts,
  }),
  listCases: endpoint({
    method: 'GET',
    path: '/moderation/cases',
    summary: 'The open cases, oldest first, or the content that editors hid, newest first',
    access: 'editor',
    input: z.object({ state: z.enum(['open', 'hidden']).default('open'), ...paging }),
    output: pageOf(caseSummary),
  }),
  getCase: endpoint({
    method: 'GET',
    path: '/moderation/cases/:caseId',
    summary: 'A case with its content, snapshots and reports',
    access: 'editor',
    input: z.object({ caseId: id }),
    output: caseDetail,
  }),
  getCasePhoto: endpoint({
    method: 'GET',
    path: '/moderation/cases/:caseId/photos/:photoId',
    summary: 'A photo in a case, even if it is private or its author has deleted it since the report',
    access: 'editor',
    input: z.object({ caseId: id, photoId: id }),
    output: z.object({ dataUri: z.string() }),
  }),
  hideContent: endpoint({
    method: 'POST',
    path: '/moderation/cases/:caseId/hide',
    summary: 'Hide the content and close its reports',
    access: 'editor',
    input: z.object({ caseId: id }),
    output: noContent,
  }),
  keepContent: endpoint({
    method: 'POST',
    path: '/moderation/cases/:caseId/keep',
    summary: 'Show the content and close its reports. This version is never auto-hidden again',
    access: 'editor',
    input: approvalInput,
    output: noContent,
  }),
  restoreContent: endpoint({
    method: 'POST',
    path: '/moderation/cases/:caseId/restore',
    summary: 'Show content that an editor hid',
    access: 'editor',
    input: approvalInput,
    output: noContent,
  }),
  searchMembers: endpoint({
    method: 'GET',
    path: '/moderation/members',
    summary: 'Members by part of their name or by their whole e-mail address or phone number, newest first',
    access: 'editor',
    input: z.object({
      query: line({ max: 254 }).default(''),
      filter: z.enum(['all', 'experts', 'suspended']).default('all'),
      ...paging,
    }),
    output: pageOf(memberRecord),
  }),
  setSuspension: endpoint({
    method: 'PUT',
    path: '/moderation/members/:memberId/suspension',
    summary: 'Suspend a member, which ends their sessions, or lift the suspension',
    access: 'editor',
    input: z.object({ memberId: id, isSuspended: z.boolean() }),
    output: noContent,
  }),
  setExpertBadge: endpoint({
    method: 'PUT',
    path: '/moderation/members/:memberId/expert-badge',
    summary: 'Grant or remove the Expert badge',
    access: 'editor',
    input: z.object({ memberId: id, isExpert: z.boolean() }),
    output: noContent,
  }),
  listLogEntries: endpoint({
    method: 'GET',
    path: '/moderation/log',
    summary: 'Every editor action, newest first',
    access: 'editor',
    input: z.object(paging),
    output: pageOf(logEntry),
  }),
};

export const moderationContract = {
  endpoints: moderation,
  errors: { case_already_decided: 409, content_changed: 409, cannot_suspend_editor: 403 },
  events: {},
} satisfies FeatureContract;
