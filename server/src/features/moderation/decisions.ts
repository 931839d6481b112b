import type { ReportTargetType } from '@expat/contract/labels/reports';
import type { CaseDetail, ReportedContent } from '@expat/contract/moderation';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { logEditorAction } from '../audit/index.ts';
import { setMediaWithheld } from '../media/index.ts';
import { notifyMembers } from '../notifications/index.ts';
import { lockTarget, selectCaseTarget, targetDefinitions } from '../safety/index.ts';
import { isCaseAccessible } from './case-access.ts';

type CaseState = CaseDetail['state'];

interface Decision {
  action: 'hide' | 'keep' | 'restore';
  caseId: string;
  editorId: string;
  /** The content version that the editor saw. Hiding needs none. */
  version?: string | null;
}

interface LockedCase {
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  state: CaseState;
  authorId: string | null;
  /** These four are null if the content is deleted. */
  content: ReportedContent | null;
  isHidden: boolean | null;
  linkPath: string | null;
  version: string | null;
}

const allowedStates: Record<Decision['action'], CaseState[]> = {
  hide: ['open', 'kept'],
  keep: ['open'],
  restore: ['hidden'],
};

async function lockCase(tx: Transaction, caseId: string, editorId: string): Promise<LockedCase> {
  const { targetId } = found(
    await tx<{ targetId: string }[]>`
      select c.target_id from moderation_cases c where c.id = ${caseId} and ${isCaseAccessible(tx, editorId)}`,
  );
  await lockTarget(tx, targetId);
  return found(
    await tx<LockedCase[]>`
      select c.id, c.target_type, c.target_id, c.state, c.author_id, target.is_hidden, target.link_path,
        target.content, md5(target.content::text) as version
      from moderation_cases c left join lateral (${selectCaseTarget(tx)}) target on true
      where c.id = ${caseId}`,
  );
}

/** Closes the open reports and erases their evidence. Returns the reporters' IDs. */
async function closeReports(tx: Transaction, { id, targetType, targetId }: LockedCase): Promise<string[]> {
  const reports = await tx<{ reporterId: string | null }[]>`
    update reports set state = 'closed', note = '', snapshot = null, chat_excerpt = '[]'
    where target_type = ${targetType} and target_id = ${targetId} and state = 'open'
    returning reporter_id`;
  await tx`delete from case_photos where case_id = ${id}`;
  return reports.flatMap((report) => report.reporterId ?? []);
}

function listMediaIds({ content }: LockedCase): string[] {
  return content ? [...content.photoIds, ...content.videos.map(({ id }) => id)] : [];
}

export function decideCase(ctx: Context, { action, caseId, editorId, version }: Decision): Promise<void> {
  return runTransaction(ctx, async (ctx, tx) => {
    const lockedCase = await lockCase(tx, caseId, editorId);
    const { targetType, targetId, authorId, linkPath } = lockedCase;
    const shouldHide = action === 'hide';
    if (!allowedStates[action].includes(lockedCase.state)) throw new Refusal('case_already_decided');
    if (!shouldHide && version !== lockedCase.version) throw new Refusal('content_changed');

    await targetDefinitions[targetType].setHidden(ctx, tx, targetId, shouldHide);
    await tx`
      update moderation_cases
      set state = ${shouldHide ? 'hidden' : 'kept'}, state_changed_at = ${ctx.clock.now()},
        kept_version = ${shouldHide ? null : lockedCase.version}
      where id = ${caseId}`;
    const reporterIds = await closeReports(tx, lockedCase);
    await logEditorAction(ctx, tx, { editorId, action: `case.${action}`, targetId: caseId });

    const reporterKind = shouldHide ? 'reportUpheld' : 'reportDismissed';
    await notifyMembers(ctx, tx, reporterIds, { kind: reporterKind, targetType, linkPath: null });
    // An author whose content stayed visible is not told, because that could expose the reporter.
    if (authorId && (shouldHide || lockedCase.isHidden)) {
      const authorKind = shouldHide ? 'contentHidden' : 'contentRestored';
      await notifyMembers(ctx, tx, [authorId], { kind: authorKind, targetType, linkPath });
    }

    // Last, because a rollback does not move the files back.
    await setMediaWithheld(ctx, tx, { mediaIds: listMediaIds(lockedCase), caseId }, shouldHide);
  });
}
