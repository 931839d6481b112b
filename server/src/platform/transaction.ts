import postgres from 'postgres';
import type { Context } from './context.ts';
import type { Transaction } from './db/connection.ts';
import type { Realtime } from './realtime/realtime.ts';

type Operation<Result> = (ctx: Context, tx: Transaction) => Promise<Result>;

const deadlockErrorCode = '40P01';
const maxAttemptCount = 3;

async function attemptTransaction<Result>(ctx: Context, operation: Operation<Result>): Promise<Result> {
  const deferredCalls: (() => void)[] = [];
  const realtime: Realtime = {
    ...ctx.realtime,
    toMembers: (...args) => deferredCalls.push(() => ctx.realtime.toMembers(...args)),
    toTopic: (...args) => deferredCalls.push(() => ctx.realtime.toTopic(...args)),
    disconnectSession: (id) => deferredCalls.push(() => ctx.realtime.disconnectSession(id)),
    disconnectMember: (id) => deferredCalls.push(() => ctx.realtime.disconnectMember(id)),
  };

  // Wrapped in an object because postgres.js awaits each element of a returned array.
  const { result } = await ctx.sql.begin(async (tx) => ({
    result: await operation({ ...ctx, realtime }, tx),
  }));
  for (const publishEvent of deferredCalls) publishEvent();
  return result;
}

/**
 * Runs `operation` in a transaction. The context passed to it buffers socket events until the commit and
 * discards them on rollback, so a nested function can publish without knowing where the transaction ends.
 *
 * `operation` runs again if PostgreSQL aborts it to resolve a deadlock. Account deletion locks a member before the
 * rows that reference them, while most writes lock such a row first, so no lock order prevents every deadlock.
 */
export async function runTransaction<Result>(ctx: Context, operation: Operation<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(ctx, operation);
    } catch (error) {
      const isDeadlock = error instanceof postgres.PostgresError && error.code === deadlockErrorCode;
      if (!isDeadlock || attemptCount === maxAttemptCount) throw error;
      ctx.log.warn({ attemptCount }, 'retrying a deadlocked transaction');
    }
  }
}
