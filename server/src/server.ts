import type { FastifyInstance } from 'fastify';
import { features } from './features.ts';
import { createTokens } from './platform/auth/tokens.ts';
import type { Context } from './platform/context.ts';
import { openDatabaseServices } from './platform/database-services.ts';
import { connect } from './platform/db/connection.ts';
import { createHttp } from './platform/http/app.ts';
import type { Job } from './platform/jobs.ts';
import { createLog } from './platform/log.ts';
import { createSocketHub } from './platform/realtime/hub.ts';
import { watchSessions } from './platform/realtime/session-watch.ts';
import type { Ports } from './ports/index.ts';
import type { Settings } from './settings.ts';

export interface Server {
  ctx: Context;
  /** Not yet listening. */
  http: FastifyInstance;
  jobs: Job<never>[];
  /** Finishes the requests and jobs in hand, then lets go of the database. */
  close(): Promise<void>;
}

/** Puts the server together on a database that `prepareDatabase` has seen. */
export async function createServer(settings: Settings, ports: Ports): Promise<Server> {
  const sql = connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const base = {
    ...ports,
    settings,
    sql,
    log: createLog(settings),
    tokens: createTokens(settings.TOKEN_SECRET),
  };
  const hub = createSocketHub();
  const { services, closeServices } = await openDatabaseServices(base, settings.DATABASE_URL, hub);
  const ctx: Context = { ...base, ...services };

  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const routes = features.flatMap((feature) => feature.routes);
  await ctx.jobs.work(ctx, jobs);
  const http = await createHttp(ctx, routes, hub);
  const sessionWatch = watchSessions(ctx, hub);

  return {
    ctx,
    http,
    jobs,
    async close() {
      clearInterval(sessionWatch);
      // A keep-alive connection that becomes idle after close() was called would otherwise block the shutdown.
      const idleConnectionTimer = setInterval(() => http.server.closeIdleConnections(), 50);
      await http.close();
      clearInterval(idleConnectionTimer);
      await closeServices();
      await sql.end({ timeout: 5 });
    },
  };
}
