import type { Fragment, Sql } from '../../platform/db/connection.ts';

/**
 * Selects the chats that the member can use: the match is active and the other member is not suspended.
 * A block ends the match, so it needs no check of its own.
 */
export function selectOpenChats(sql: Sql, memberId: string): Fragment {
  return sql`
    select matches.id as match_id, matches.created_at as matched_at, user_a, user_b, other.id as other_id
    from matches
    join users other on other.id = case when user_a = ${memberId} then user_b else user_a end
    where ${memberId} in (user_a, user_b) and matches.state = 'active' and other.suspended_at is null`;
}

/** `selectOpenChats` for one match. */
export function selectOpenChat(sql: Sql, matchId: string, memberId: string): Fragment {
  return sql`${selectOpenChats(sql, memberId)} and matches.id = ${matchId}`;
}

/** `selectOpenChat` with a lock that delays an unmatch or block until the transaction ends. */
export function lockOpenChat(sql: Sql, matchId: string, memberId: string): Fragment {
  return sql`${selectOpenChat(sql, matchId, memberId)} for share of matches`;
}
