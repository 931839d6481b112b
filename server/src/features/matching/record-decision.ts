import type { OutputOf, ParsedInputOf } from '@expat/contract/core/endpoint';
import type { Match, matching } from '@expat/contract/matching';
import type { Context } from '../../platform/context.ts';
import type { Sql, Transaction } from '../../platform/db/connection.ts';
import { buildPairLock } from '../../platform/db/locks.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { notifyMembers } from '../notifications/index.ts';
import { memberSummaryJson } from '../profiles/index.ts';
import { buildMatchKind, isMatchBetween } from './match-json.ts';

type DecisionInput = ParsedInputOf<typeof matching.recordDecision>;
type Outcome = 'recorded' | 'ignored' | 'mutual';
type DecisionError = 'not_found' | 'status_hidden' | 'profile_withheld';

const likesPerMember: RateRule = { name: 'likes', points: 1000, seconds: 3600, unsharedPoints: 500 };

/** Calls the SQL function `record_decision`, which holds the rules, under the pair lock. */
async function applyDecision(
  sql: Sql,
  viewerId: string,
  { memberId, value }: DecisionInput,
  now: Date,
): Promise<Outcome> {
  const { outcome } = found(
    await sql<{ outcome: Outcome | DecisionError }[]>`
      select record_decision(${viewerId}, ${memberId}, ${value}, ${now}) as outcome
      from ${buildPairLock(sql, viewerId, memberId)}`,
  );
  if (outcome === 'recorded' || outcome === 'ignored' || outcome === 'mutual') return outcome;
  throw new Refusal(outcome);
}

/** The active match of two members as `viewerId` sees it: one row or none. */
function selectActiveMatch(sql: Sql, viewerId: string, otherId: string): Promise<Match[]> {
  return sql<Match[]>`
    select m.id, ${buildMatchKind(sql, 'm.user_a', 'm.user_b')} as kind, ${memberSummaryJson(sql, 'u.id')} as member
    from matches m join users u on u.id = ${otherId}
    where ${isMatchBetween(sql, viewerId, otherId)} and m.state = 'active'`;
}

async function createMatch(ctx: Context, tx: Transaction, viewerId: string, otherId: string): Promise<void> {
  const now = ctx.clock.now();
  await tx`
    with stored_like as (
      insert into likes (from_id, to_id, value, created_at) values (${viewerId}, ${otherId}, 'like', ${now})
      on conflict (from_id, to_id) do update set value = excluded.value, created_at = excluded.created_at
      returning from_id, to_id, created_at)
    insert into matches (user_a, user_b, created_at)
    select least(from_id, to_id), greatest(from_id, to_id), created_at from stored_like`;

  const match = found(await selectActiveMatch(tx, viewerId, otherId));
  ctx.realtime.toMembers([viewerId], 'matchCreated', match);
  ctx.realtime.toMembers([otherId], 'matchCreated', found(await selectActiveMatch(tx, otherId, viewerId)));
  // The viewer is using the app and gets the match in the response, so only the other member is notified.
  await notifyMembers(ctx, tx, [otherId], { kind: 'match', actorId: viewerId, matchId: match.id });
}

export async function recordDecision(
  ctx: Context,
  input: DecisionInput,
  viewer: Viewer,
): Promise<OutputOf<typeof matching.recordDecision>> {
  if (input.value === 'like') await ctx.limits.consume(likesPerMember, viewer.id);

  const outcome = await applyDecision(ctx.sql, viewer.id, input, ctx.clock.now());
  if (outcome === 'recorded') return { match: null };

  if (outcome === 'mutual') {
    await runTransaction(ctx, async (ctx, tx) => {
      // The first statement released the lock, so the rules are checked again under this transaction's.
      const lockedOutcome = await applyDecision(tx, viewer.id, input, ctx.clock.now());
      if (lockedOutcome === 'mutual') await createMatch(ctx, tx, viewer.id, input.memberId);
    });
  }
  const [match = null] = await selectActiveMatch(ctx.sql, viewer.id, input.memberId);
  return { match };
}
