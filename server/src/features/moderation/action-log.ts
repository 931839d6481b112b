import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { moderation } from '@expat/contract/moderation';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import { memberSummaryJson } from '../profiles/index.ts';

/** The target of a row of `editor_actions a`. Its name is read live, because the log stores only IDs. */
function buildTargetJson(sql: Sql): Fragment {
  return sql`(
    select json_build_object(
      'name', case when name_en is not null then json_build_object('en', name_en, 'zh', coalesce(name_zh, name_en)) end,
      'linkPath', link_path)
    from (
      select 'event', id, title_en, title_zh, 'events/' || id from events
      union all
      select 'guide', id, title_en, title_zh, 'guides/' || id from guides
      union all
      select 'venue', id, coalesce(name_en, name_zh, name_local), name_zh, 'venues/' || id from venues
      union all
      select 'member', id, display_name, null, case when suspended_at is null then 'members/' || id end from users
      union all
      select 'ticket', id, (select display_name from users where id = user_id), null, 'events/' || event_id from tickets
      union all
      select 'refund', id, (select display_name from users where id = payer_id), null, null from payments
      union all
      select 'case', id, (select display_name from users where id = author_id), null, 'moderation/cases/' || id
      from moderation_cases
    ) target (type, id, name_en, name_zh, link_path)
    where target.type = split_part(a.action, '.', 1) and target.id = a.target_id)`;
}

export function selectLogPage(
  { sql }: Context,
  { cursor, limit }: ParsedInputOf<typeof moderation.listLogEntries>,
): Fragment {
  const keyset = byTime(sql, ['a.created_at', 'a.id'], cursor);
  return pageJson(
    sql,
    limit,
    sql`
      select ${keyset.cursor} as cursor, json_build_object(
        'id', a.id, 'editor', ${memberSummaryJson(sql, 'a.editor_id')}, 'action', a.action,
        'target', ${buildTargetJson(sql)}, 'createdAt', a.created_at) as item
      from editor_actions a where ${keyset.isPastCursor}
      order by ${keyset.order}`,
  );
}
