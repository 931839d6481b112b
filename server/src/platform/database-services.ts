import { Pool } from 'pg';
import type { Context } from './context.ts';
import { addRoleToUrl } from './db/address.ts';
import { recordFault } from './faults.ts';
import { createJobQueue } from './jobs.ts';
import { createRateLimits } from './rate-limits.ts';
import type { SocketHub } from './realtime/hub.ts';
import { openRealtime } from './realtime/realtime.ts';

interface DatabaseServices {
  services: Pick<Context, 'jobs' | 'limits' | 'realtime'>;
  /** Finishes running jobs and sends the buffered jobs and socket events. `sql` stays open. */
  closeServices: () => Promise<void>;
}

/** Opens the services through which processes share work: the job queue, rate limits and socket fan-out. */
export async function openDatabaseServices(
  ctx: Pick<Context, 'sql' | 'log' | 'errorReporter'>,
  databaseUrl: string,
  hub: SocketHub,
): Promise<DatabaseServices> {
  // The job queue and the rate limiter are written for node-postgres, so they share a small pool of its kind.
  const pool = new Pool({ connectionString: addRoleToUrl(databaseUrl, ctx.sql), max: 3 });
  pool.on('error', (error) => recordFault(ctx, error, 'idle database connection'));
  const jobs = createJobQueue(pool, (error) => recordFault(ctx, error, 'job queue'));
  const realtime = await openRealtime(ctx, hub);

  return {
    services: { jobs, realtime, limits: createRateLimits(pool) },
    async closeServices() {
      await jobs.stop();
      await realtime.close();
      await pool.end();
    },
  };
}
