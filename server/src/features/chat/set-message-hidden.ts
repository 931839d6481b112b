import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';

/** Replaces a message with a placeholder for both members, or restores it. Call it inside `runTransaction`. */
export async function setMessageHidden(
  ctx: Context,
  tx: Transaction,
  messageId: string,
  isHidden: boolean,
): Promise<void> {
  const [match] = await tx<{ id: string; state: string; memberIds: string[] }[]>`
    update messages set status = ${isHidden ? 'hidden' : 'visible'}
    from matches where messages.id = ${messageId} and matches.id = messages.match_id
    returning matches.id, matches.state, array[user_a, user_b] as member_ids`;
  if (match?.state === 'active')
    ctx.realtime.toMembers(match.memberIds, 'messageChanged', { matchId: match.id });
}
