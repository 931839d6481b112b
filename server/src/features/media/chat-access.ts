import type { Sql } from '../../platform/db/connection.ts';
import { found } from '../../platform/refusal.ts';

/** Throws `not_found` unless `memberId` is in the active match `matchId`. */
export async function assertActiveMatch(sql: Sql, matchId: string, memberId: string): Promise<void> {
  found(
    await sql`select from matches where id = ${matchId} and state = 'active' and ${memberId} in (user_a, user_b)`,
  );
}

/** Throws `not_found` unless the photo is in an active match of `memberId`, who sent it or can see its message. */
export async function assertChatPhotoAccess(
  sql: Sql,
  { matchId, photoId }: { matchId: string; photoId: string },
  memberId: string,
): Promise<void> {
  found(
    await sql`
      select from media photo
      join matches m on m.id = photo.match_id
      where photo.id = ${photoId} and m.id = ${matchId} and m.state = 'active'
        and ${memberId} in (m.user_a, m.user_b)
        and (photo.owner_id = ${memberId}
          or not exists (select from messages where id = photo.holder_id and status = 'hidden'))`,
  );
}
