import type { OutputOf, ParsedInputOf } from '@expat/contract/core/endpoint';
import type { CaseDetail, ReportedContent } from '@expat/contract/moderation';
import type { MemberSummary } from '@expat/contract/profiles';
import type { safety } from '@expat/contract/safety';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { lockName } from '../../platform/db/locks.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { notifyMembers } from '../notifications/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { visibleTo } from '../visibility/index.ts';
import { copyPhotosToCase, loadChatExcerpt } from './evidence.ts';
import { selectTarget, targetDefinitions } from './targets.ts';

type NewReport = ParsedInputOf<typeof safety.createReport> & { reporterId: string };

interface Target {
  authorId: string | null;
  blockableAuthor: MemberSummary | null;
  isHidden: boolean;
  isExemptFromAutoHide: boolean;
  linkPath: string | null;
  content: ReportedContent;
  version: string;
  caseState: CaseDetail['state'] | null;
}

const autoHideReportCount = 3;
const reportRateRule: RateRule = { name: 'reports', points: 50, seconds: 86_400 };

/** Serialises the reports and decisions about one target, which may have no case row yet. */
export function lockTarget(tx: Transaction, targetId: string): Promise<void> {
  return lockName(tx, `report-target:${targetId}`);
}

/** Blocks and unmatching are ignored here, so that neither lets an author escape a report. */
async function loadTarget(tx: Transaction, { targetType, targetId, reporterId }: NewReport): Promise<Target> {
  const isReadable =
    targetType === 'message'
      ? tx`exists (select from matches m where m.id = t.match_id and ${reporterId} in (m.user_a, m.user_b))`
      : tx`true`;
  // The app never shows who added a venue or wrote editorial content, so the response does not either.
  const hasByline = targetType === 'venue' ? tx`false` : tx`not target.is_editorial`;
  return found(
    await tx<Target[]>`
      select target.*, md5(target.content::text) as version, c.state as case_state,
        (target.is_editorial or author.role = 'editor' or md5(target.content::text) = c.kept_version) is true
          as is_exempt_from_auto_hide,
        case when ${hasByline} and ${visibleTo(tx, reporterId, { member: 'target.author_id' })}
          then ${memberSummaryJson(tx, 'target.author_id')} end as blockable_author
      from (${selectTarget(tx, targetType, tx`t.id = ${targetId} and ${isReadable}`)}) target
      left join users author on author.id = target.author_id
      left join moderation_cases c on c.target_type = ${targetType} and c.target_id = ${targetId}`,
  );
}

/** Returns the ID of the target's case. A case that is already open keeps its position in the queue. */
async function openCase(ctx: Context, tx: Transaction, report: NewReport, target: Target): Promise<string> {
  const rows = await tx<{ id: string }[]>`
    insert into moderation_cases as c (target_type, target_id, author_id, state, state_changed_at)
    values (${report.targetType}, ${report.targetId}, ${target.authorId}, 'open', ${ctx.clock.now()})
    on conflict (target_id, target_type) do update set state = 'open',
      state_changed_at = case when c.state = 'open' then c.state_changed_at else excluded.state_changed_at end
    returning id`;
  return found(rows).id;
}

async function storeReport(ctx: Context, tx: Transaction, report: NewReport, target: Target): Promise<void> {
  const { id, targetType, targetId, reporterId, reason, note, includesChat } = report;
  const caseId = await openCase(ctx, tx, report, target);
  const chatExcerpt =
    includesChat && target.authorId
      ? await loadChatExcerpt(tx, reporterId, target.authorId, targetType === 'message' ? targetId : null)
      : [];

  await tx`
    insert into reports (
      id, target_type, target_id, reporter_id, reason, note, snapshot, snapshot_version, chat_excerpt, created_at)
    values (
      ${id}, ${targetType}, ${targetId}, ${reporterId}, ${reason}, ${note}, ${tx.json(target.content)},
      ${target.version}, ${tx.json(chatExcerpt)}, ${ctx.clock.now()})`;
  const chatPhotoIds = chatExcerpt.flatMap((message) => message.photoId ?? []);
  await copyPhotosToCase(ctx, tx, caseId, [...target.content.photoIds, ...chatPhotoIds]);
}

async function applyAutoHide(
  ctx: Context,
  tx: Transaction,
  report: NewReport,
  target: Target,
): Promise<void> {
  if (target.isHidden || target.isExemptFromAutoHide) return;
  const { targetType, targetId } = report;
  // A deleted reporter's ID is null and is not counted, so signing up again gains no extra vote.
  const { reporterCount } = found(
    await tx<{ reporterCount: number }[]>`
      select count(distinct reporter_id) as reporter_count from reports
      where target_type = ${targetType} and target_id = ${targetId} and state = 'open'`,
  );
  if (reporterCount < autoHideReportCount) return;

  await targetDefinitions[targetType].setHidden(ctx, tx, targetId, true);
  const { authorId, linkPath } = target;
  if (authorId)
    await notifyMembers(ctx, tx, [authorId], { kind: 'contentUnderReview', targetType, linkPath });
}

export async function createReport(
  ctx: Context,
  input: ParsedInputOf<typeof safety.createReport>,
  viewer: Viewer,
): Promise<OutputOf<typeof safety.createReport>> {
  await ctx.limits.consume(reportRateRule, viewer.id);
  const report = { ...input, reporterId: viewer.id };

  return runTransaction(ctx, async (ctx, tx) => {
    await lockTarget(tx, report.targetId);
    const target = await loadTarget(tx, report);
    if (target.authorId === viewer.id) throw new Refusal('own_content');

    // A member with a hidden profile can still chat and post, so a new report about them is never redundant.
    const isRedundant = target.isHidden && target.caseState === 'hidden' && report.targetType !== 'profile';
    if ((await isFirstSubmission(tx, report.id, viewer.id)) && !isRedundant) {
      await storeReport(ctx, tx, report, target);
      await applyAutoHide(ctx, tx, report, target);
    }
    return { author: target.blockableAuthor };
  });
}
