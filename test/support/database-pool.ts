import { createThrowAwayDatabase } from '../../dev/databases.ts';
import { databaseName } from '../../server/src/platform/db/address.ts';
import { withDatabase } from '../../server/src/platform/db/connection.ts';

// Creating and dropping a database writes about 700 files and forces a checkpoint, so each worker reuses its own.
const idleDatabaseUrls = [];

/** Global set-up: migrates one database per run, for the workers to copy. Returns the teardown. */
export default async function createTemplate() {
  const template = await createThrowAwayDatabase();
  process.env.TEMPLATE_DATABASE_URL = template.url;
  return template.drop;
}

async function copyTemplate() {
  const { url } = await createThrowAwayDatabase(process.env.TEMPLATE_DATABASE_URL);
  // Test data need not survive a crash of PostgreSQL, so commits do not wait for the disk.
  await withDatabase(
    url,
    (sql) => sql`alter database ${sql(databaseName(url))} set synchronous_commit = off`,
  );
  return url;
}

/** Deletes every row that the template lacks. */
async function deleteTestRows(tx) {
  const tables = await tx`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and pg_relation_size(oid) > 0
      and relname not in ('migrations', 'cities', 'database_marks')`;
  const deletions = tables.map(({ name }) => tx`${tx(`deleted_${name}`)} as (delete from ${tx(name)}),`);

  for (const { name } of tables) await tx`alter table ${tx(name)} disable trigger user`;
  // Foreign keys are checked at the end of a statement, so the order of the tables does not matter.
  await tx`
    with ${deletions} deleted_jobs as (delete from pgboss.job)
    delete from database_marks where name not like 'cities %'`;
  for (const { name } of tables) await tx`alter table ${tx(name)} enable trigger user`;
}

/** Returns a migrated database without test data, for the caller alone until `release`. */
export async function acquireDatabase() {
  const url = idleDatabaseUrls.pop() ?? (await copyTemplate());
  return {
    url,
    async release() {
      await withDatabase(url, (sql) => sql.begin(deleteTestRows));
      idleDatabaseUrls.push(url);
    },
  };
}
