import { moderation } from '@expat/contract/moderation';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { selectLogPage } from './action-log.ts';
import { getCasePhoto, selectCase, selectCasePage } from './cases.ts';
import { decideCase } from './decisions.ts';
import { selectMemberPage, setExpertBadge, setSuspension } from './members.ts';
import { selectQueueCounts } from './queue-counts.ts';

export const moderationFeature: Feature = {
  routes: [
    read(moderation.countQueues, selectQueueCounts),
    read(moderation.listCases, selectCasePage),
    read(moderation.getCase, selectCase),
    action(moderation.getCasePhoto, getCasePhoto),
    action(moderation.hideContent, (ctx, input, { id }) =>
      decideCase(ctx, { ...input, action: 'hide', editorId: id }),
    ),
    action(moderation.keepContent, (ctx, input, { id }) =>
      decideCase(ctx, { ...input, action: 'keep', editorId: id }),
    ),
    action(moderation.restoreContent, (ctx, input, { id }) =>
      decideCase(ctx, { ...input, action: 'restore', editorId: id }),
    ),
    read(moderation.searchMembers, selectMemberPage),
    action(moderation.setSuspension, setSuspension),
    action(moderation.setExpertBadge, setExpertBadge),
    read(moderation.listLogEntries, selectLogPage),
  ],
};
