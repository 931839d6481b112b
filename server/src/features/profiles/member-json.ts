import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { photoJson } from '../media/index.ts';

/** The `MemberSummary` of the id in a column, such as `r.author_id`, or null. */
export function memberSummaryJson(sql: Sql, idColumn: string): Fragment {
  return sql`(
    select json_build_object(
      'id', member.id, 'displayName', member.display_name, 'isExpert', member.is_expert,
      'photo', ${photoJson(sql, 'member.portrait_id')})
    from users member where member.id = ${sql(idColumn)})`;
}
