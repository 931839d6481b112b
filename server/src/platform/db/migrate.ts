import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { addRoleToUrl, explainUnreachable } from './address.ts';
import { withDatabase } from './connection.ts';

/** Applies the migrations not yet run. Processes that start together wait for one another. */
export async function migrate(databaseUrl: string): Promise<void> {
  const urlWithRole = await withDatabase(databaseUrl, async (sql) => {
    await sql`select`;
    return addRoleToUrl(databaseUrl, sql);
  }).catch(explainUnreachable);
  await runner({
    databaseUrl: urlWithRole,
    dir: fileURLToPath(new URL('../../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
}
