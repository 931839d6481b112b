import type { Fragment, Sql } from '../../platform/db/connection.ts';

interface Subject {
  /** The column that holds the member behind the row, such as `r.author_id`. A null in it blocks nobody. */
  member: string;
  /** The column that reads `visible` or `published` while the row may be shown. */
  status?: string;
}

/**
 * The one rule for what a member may see: nothing across a block, in either direction, and nothing hidden
 * unless it is their own. It belongs in the WHERE clause, before any limit.
 */
export function visibleTo(sql: Sql, viewerId: string, { member, status }: Subject): Fragment {
  // Uncorrelated, so the viewer's blocks are read and hashed once, however many rows are tested.
  const isUnblocked = sql`coalesce(${sql(member)} not in (
    select other_id from blocks_either_way where member_id = ${viewerId}), true)`;
  return status
    ? sql`(${sql(status)} in ('visible', 'published') or ${sql(member)} = ${viewerId}) and ${isUnblocked}`
    : isUnblocked;
}

/** The members who receive a response: one member's id, or a select of several ids. */
export type Audience = string | Fragment;

/** Whether the member in `memberColumn` has no block with anyone in `audience`. It probes the index per row. */
export function isUnblockedFor(sql: Sql, audience: Audience, memberColumn: string): Fragment {
  // OFFSET 0 prevents an anti-join, which would read all the audience's blocks for each row.
  return sql`not exists (
    select from blocks_either_way block
    where block.member_id in (${audience}) and block.other_id = ${sql(memberColumn)} offset 0)`;
}

/** Whether the row `users u` has a profile and may be seen or reached by the viewer. */
export function isReachableMember(sql: Sql, viewerId: string): Fragment {
  return sql`u.display_name is not null and u.suspended_at is null and ${visibleTo(sql, viewerId, { member: 'u.id' })}`;
}

export async function canReach(sql: Sql, viewerId: string, memberId: string): Promise<boolean> {
  const members =
    await sql`select from users u where u.id = ${memberId} and ${isReachableMember(sql, viewerId)}`;
  return members.length > 0;
}
