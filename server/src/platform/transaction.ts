import type { Context } from './context.ts';
import type { Transaction } from './db/connection.ts';
import type { Realtime } from './realtime/realtime.ts';

/**
 * Runs `operation` in a transaction. The context passed to it buffers socket events until the commit and
 * discards them on rollback, so a nested function can publish without knowing where the transaction ends.
 */
export async function runTransaction<Result>(
  ctx: Context,
  operation: (ctx: Context, tx: Transaction) => Promise<Result>,
): Promise<Result> {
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
