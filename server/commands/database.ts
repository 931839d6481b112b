import { configuredDatabaseUrl, createDatabaseIfMissing } from '../src/platform/db/address.ts';
import { type Database, withDatabase } from '../src/platform/db/connection.ts';
import { developmentMark, setMark } from '../src/platform/db/marks.ts';
import { prepareDatabase } from '../src/prepare-database.ts';

/** Runs an operator's command on the migrated database. */
export async function onDatabase(work: (sql: Database) => Promise<void>): Promise<void> {
  const url = configuredDatabaseUrl();
  // Only the development database is made here: a mistyped DATABASE_URL must not become a new one.
  const isNew = !process.env.DATABASE_URL && (await createDatabaseIfMissing(url));
  await prepareDatabase(url);
  await withDatabase(url, async (sql) => {
    if (isNew) await setMark(sql, developmentMark);
    await work(sql);
  });
}
