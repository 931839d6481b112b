import { Pool } from 'pg';
import type { Context } from '../src/platform/context.ts';
import { configuredDatabaseUrl } from '../src/platform/db/address.ts';
import { recordFault } from '../src/platform/faults.ts';
import { createJobQueue } from '../src/platform/jobs.ts';
import { createLog } from '../src/platform/log.ts';
import { createSocketHub } from '../src/platform/realtime/hub.ts';
import { openRealtime } from '../src/platform/realtime/realtime.ts';
import { onDatabase } from './database.ts';

/**
 * Runs a use case from a command. The running servers pick up its jobs and socket events through the database.
 * A command has only DATABASE_URL, so `operation` must not use `settings`, `tokens`, `limits` or a provider.
 */
export function withCommandContext(operation: (ctx: Context) => Promise<void>): Promise<void> {
  return onDatabase(async (sql) => {
    const log = createLog({ LOG_LEVEL: 'warn' });
    const pool = new Pool({ connectionString: configuredDatabaseUrl(), max: 1 });
    const jobs = createJobQueue(pool, (error) => recordFault({ log }, error, 'job queue'));
    const realtime = await openRealtime({ sql, log }, createSocketHub());

    try {
      await operation({ sql, log, jobs, realtime, clock: { now: () => new Date() } } as Context);
    } finally {
      await realtime.close();
      await pool.end();
    }
  });
}
