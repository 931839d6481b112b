import type { Fragment, Sql } from '../../platform/db/connection.ts';

/** The `matchKind` of two members whose statuses are in the SQL array `statuses`. */
export function deriveMatchKind(sql: Sql, statuses: Fragment): Fragment {
  return sql`case when 'dating' = all(${statuses}) then 'dating' else 'friends' end`;
}

/** The `matchKind` of the members in two id columns, such as `m.user_a` and `m.user_b`. */
export function buildMatchKind(sql: Sql, firstIdColumn: string, secondIdColumn: string): Fragment {
  return deriveMatchKind(
    sql,
    sql`array(select status from users matched where matched.id in (${sql(firstIdColumn)}, ${sql(secondIdColumn)}))`,
  );
}

/** True for the row `matches m` of two members, in either order and in any state. */
export function isMatchBetween(sql: Sql, memberId: string, otherId: string): Fragment {
  const [userA, userB] = memberId < otherId ? [memberId, otherId] : [otherId, memberId];
  return sql`m.user_a = ${userA} and m.user_b = ${userB}`;
}
