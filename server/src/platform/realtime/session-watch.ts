import { closeCodes, heartbeatSeconds } from '@expat/contract/core/socket';
import { isLiveSession } from '../auth/session-access.ts';
import type { Context } from '../context.ts';
import { recordFault } from '../faults.ts';
import { audiences, type SocketHub } from './hub.ts';

async function closeEndedSessions(ctx: Context, hub: SocketHub): Promise<void> {
  const ended = await ctx.sql<{ id: string }[]>`
    select connected.id from unnest(${hub.sessionIds()}::uuid[]) connected (id)
    where not exists (select from sessions s where s.id = connected.id and ${isLiveSession(ctx)})`;
  for (const { id } of ended) hub.close(audiences.session(id), closeCodes.signedOut);
}

/** Closes sockets whose session ended unannounced: it lapsed, or the process that ended it died. */
export function watchSessions(ctx: Context, hub: SocketHub): NodeJS.Timeout {
  return setInterval(() => {
    closeEndedSessions(ctx, hub).catch((error) => recordFault(ctx, error, 'session watch'));
  }, heartbeatSeconds * 1000);
}
