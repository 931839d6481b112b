import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { matching } from '@expat/contract/matching';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { lockPair } from '../../platform/db/locks.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { isMatchBetween } from './match-json.ts';

/**
 * Deletes the likes between two members and ends their match, if they have one. The match row remains, which
 * keeps them out of each other's stack. Call it inside `runTransaction`; it takes the pair lock itself.
 */
export async function endMatchBetween(
  ctx: Context,
  tx: Transaction,
  memberId: string,
  otherId: string,
): Promise<void> {
  await lockPair(tx, memberId, otherId);
  await tx`
    delete from likes
    where value = 'like' and (from_id, to_id) in ((${memberId}, ${otherId}), (${otherId}, ${memberId}))`;
  const [match] = await tx<{ id: string }[]>`
    update matches m set state = 'unmatched', ended_at = ${ctx.clock.now()}
    where ${isMatchBetween(tx, memberId, otherId)} and m.state = 'active'
    returning m.id`;
  if (match) ctx.realtime.toMembers([memberId, otherId], 'matchEnded', { matchId: match.id });
}

export async function endMatch(
  ctx: Context,
  { matchId }: ParsedInputOf<typeof matching.endMatch>,
  viewer: Viewer,
): Promise<void> {
  const { userA, userB } = found(
    await ctx.sql<{ userA: string; userB: string }[]>`
      select user_a, user_b from matches where id = ${matchId} and ${viewer.id} in (user_a, user_b)`,
  );
  await runTransaction(ctx, (ctx, tx) => endMatchBetween(ctx, tx, userA, userB));
}
