import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** The `MemberSummary` of the id in a column, such as `r.author_id`, or null. */
export function memberSummaryJson(sql: Sql, idColumn: string): Fragment {
  return sql`(select member.summary_json from users member where member.id = ${sql(idColumn)})`;
}
