import type { FastifyInstance } from 'fastify';
import { Pool } from 'pg';
import { features } from './features.ts';
import { createTokens } from './platform/auth/tokens.ts';
import type { Context } from './platform/context.ts';
import { connect } from './platform/db/connection.ts';
import { recordFault } from './platform/faults.ts';
import { createHttp } from './platform/http/app.ts';
import { createJobQueue, type Job } from './platform/jobs.ts';
import { createLog } from './platform/log.ts';
import { createRateLimits } from './platform/rate-limits.ts';
import { createSocketHub } from './platform/realtime/hub.ts';
import { openRealtime } from './platform/realtime/realtime.ts';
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
  const log = createLog(settings);
  const sql = connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  // The job queue and the rate limiter are written for node-postgres, so they share a small pool of its kind.
  const libraryPool = new Pool({ connectionString: settings.DATABASE_URL, max: 3 });
  libraryPool.on('error', (error) => recordFault({ ...ports, log }, error, 'idle database connection'));

  const hub = createSocketHub();
  const ctx: Context = {
    ...ports,
    settings,
    sql,
    log,
    tokens: createTokens(settings.TOKEN_SECRET),
    jobs: createJobQueue(libraryPool, (error) => recordFault({ ...ports, log }, error, 'job queue')),
    limits: createRateLimits(libraryPool),
    realtime: await openRealtime({ ...ports, sql, log }, hub),
  };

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
      await ctx.jobs.stop();
      await ctx.realtime.close();
      await Promise.all([sql.end({ timeout: 5 }), libraryPool.end()]);
    },
  };
}
