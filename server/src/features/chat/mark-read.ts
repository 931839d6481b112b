import type { chat } from '@expat/contract/chat';
import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';
import { selectOpenChat } from './open-chats.ts';

/** The read position never moves backwards, or past the last message. */
export async function markRead(
  { sql }: Context,
  { matchId, seq }: ParsedInputOf<typeof chat.markRead>,
  viewer: Viewer,
): Promise<void> {
  const result = await sql`
    insert into chat_read_positions as stored (member_id, match_id, read_seq)
    select ${viewer.id}, match_id, least(${seq}, coalesce(counter.last_seq, 0))
    from (${selectOpenChat(sql, matchId, viewer.id)}) chat
    left join chat_counters counter using (match_id)
    on conflict (member_id, match_id) do update set read_seq = greatest(stored.read_seq, excluded.read_seq)`;
  if (result.count === 0) throw new Refusal('not_found');
}
