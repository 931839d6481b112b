import type { OutputOf, ParsedInputOf } from '@expat/contract/core/endpoint';
import type { moderation } from '@expat/contract/moderation';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { byTime, literal, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { readPhotoFile, selectCaseTarget } from '../safety/index.ts';
import { isCaseAccessible } from './case-access.ts';
import { buildMemberRecordJson } from './members.ts';

function isReportInCase(sql: Sql): Fragment {
  return sql`r.target_id = c.target_id and r.target_type = c.target_type`;
}

function buildCommonFields(sql: Sql): Fragment {
  return sql`
    'id', c.id, 'targetType', c.target_type, 'targetId', c.target_id, 'state', c.state,
    'stateChangedAt', c.state_changed_at, 'isHidden', target.is_hidden is true,
    'reporterCount', (
      select count(distinct coalesce(r.reporter_id, r.id)) from reports r
      where ${isReportInCase(sql)} and r.state = 'open')`;
}

export function selectCasePage(
  { sql }: Context,
  { state, cursor, limit }: ParsedInputOf<typeof moderation.listCases>,
  editor: Viewer,
): Fragment {
  const keyset = byTime(
    sql,
    ['c.state_changed_at', 'c.id'],
    cursor,
    state === 'open' ? 'oldestFirst' : 'newestFirst',
  );
  const reasons = sql`
    select r.reason from reports r where ${isReportInCase(sql)} and (r.state = 'open' or c.state <> 'open')
    group by r.reason order by count(*) desc, r.reason`;
  return pageJson(
    sql,
    limit,
    sql`
      select ${keyset.cursor} as cursor, json_build_object(
        ${buildCommonFields(sql)}, 'author', ${memberSummaryJson(sql, 'c.author_id')},
        'reasons', ${jsonArray(sql, reasons)},
        'excerpt', left(coalesce((target.content ->> 'title') || chr(10), '') || (target.content ->> 'text'), 200)) as item
      from (
        select * from moderation_cases c
        where c.state = ${state} and ${isCaseAccessible(sql, editor.id)} and ${keyset.isPastCursor}
        order by ${keyset.order} limit ${literal(sql, limit + 1)}) c
      left join lateral (${selectCaseTarget(sql)}) target on true
      order by ${keyset.order}`,
  );
}

export function selectCase(
  { sql }: Context,
  { caseId }: ParsedInputOf<typeof moderation.getCase>,
  editor: Viewer,
): Fragment {
  const snapshots = sql`
    select json_build_object('content', snapshot, 'version', snapshot_version)
    from (
      select distinct on (r.snapshot_version) r.* from reports r
      where ${isReportInCase(sql)} and r.state = 'open' and r.snapshot_version is distinct from md5(target.content::text)
      order by r.snapshot_version, r.created_at) versions
    order by created_at limit 10`;
  const reports = sql`
    select json_build_object(
      'id', r.id, 'reporter', ${memberSummaryJson(sql, 'r.reporter_id')}, 'reason', r.reason, 'note', r.note,
      'state', r.state, 'chatExcerpt', r.chat_excerpt, 'createdAt', r.created_at)
    from reports r where ${isReportInCase(sql)}
    order by r.created_at desc limit 50`;
  return sql`
    select json_build_object(
      ${buildCommonFields(sql)},
      'author', (select ${buildMemberRecordJson(sql)} from users u where u.id = c.author_id),
      'current', case when target.content is not null then json_build_object(
        'content', target.content, 'version', md5(target.content::text), 'linkPath', target.link_path) end,
      'snapshots', ${jsonArray(sql, snapshots)}, 'reports', ${jsonArray(sql, reports)})
    from moderation_cases c left join lateral (${selectCaseTarget(sql)}) target on true
    where c.id = ${caseId} and ${isCaseAccessible(sql, editor.id)}`;
}

/** Returns the case's own copy of a photo, or else the live file if the current content shows that photo. */
export async function getCasePhoto(
  ctx: Context,
  { caseId, photoId }: ParsedInputOf<typeof moderation.getCasePhoto>,
  editor: Viewer,
): Promise<OutputOf<typeof moderation.getCasePhoto>> {
  const { sql } = ctx;
  const { copiedBytes } = found(
    await sql<{ copiedBytes: Buffer | null }[]>`
      select copy.bytes as copied_bytes
      from moderation_cases c
      left join case_photos copy on copy.case_id = c.id and copy.photo_id = ${photoId}
      left join lateral (${selectCaseTarget(sql)}) target on true
      where c.id = ${caseId} and ${isCaseAccessible(sql, editor.id)}
        and (copy.photo_id is not null or target.content -> 'photoIds' ? ${photoId})`,
  );
  const bytes = copiedBytes ?? (await readPhotoFile(ctx, sql, caseId, photoId));
  if (!bytes) throw new Refusal('not_found');
  return { dataUri: `data:image/webp;base64,${bytes.toString('base64')}` };
}
