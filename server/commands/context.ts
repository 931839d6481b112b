import type { Context } from '../src/platform/context.ts';
import { openDatabaseServices } from '../src/platform/database-services.ts';
import { configuredDatabaseUrl } from '../src/platform/db/address.ts';
import { createLog } from '../src/platform/log.ts';
import { createSocketHub } from '../src/platform/realtime/hub.ts';
import { onDatabase } from './database.ts';

/**
 * Runs a use case from a command. The running servers pick up its jobs and socket events through the database.
 * A command has only DATABASE_URL, so `operation` must not use `settings`, `tokens` or a provider.
 */
export function withCommandContext(operation: (ctx: Context) => Promise<void>): Promise<void> {
  return onDatabase(async (sql) => {
    const base = { sql, log: createLog({ LOG_LEVEL: 'warn' }), clock: { now: () => new Date() } };
    const { services, closeServices } = await openDatabaseServices(
      base,
      configuredDatabaseUrl(),
      createSocketHub(),
    );
    await operation({ ...base, ...services } as Context).finally(closeServices);
  });
}
