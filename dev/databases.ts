import { randomBytes } from 'node:crypto';
import {
  configuredDatabaseUrl,
  createDatabaseIfMissing,
  databaseName,
  explainUnreachable,
  siblingUrl,
} from '../server/src/platform/db/address.ts';
import { type Database, withDatabase } from '../server/src/platform/db/connection.ts';
import { developmentMark, hasMark, setMark } from '../server/src/platform/db/marks.ts';
import { migrate } from '../server/src/platform/db/migrate.ts';
import { OperatorError } from '../server/src/platform/operator-error.ts';
import { prepareDatabase } from '../server/src/prepare-database.ts';

export interface ThrowAwayDatabase {
  url: string;
  drop(): Promise<void>;
}

async function administer(work: (sql: Database) => Promise<unknown>): Promise<void> {
  await withDatabase(siblingUrl(configuredDatabaseUrl(), 'postgres'), work).catch(explainUnreachable);
}

/** A prepared database for one test file, benchmark or tour: new, or a copy of `templateUrl`. */
export async function createThrowAwayDatabase(templateUrl?: string): Promise<ThrowAwayDatabase> {
  const name = `expat_social_tmp_${randomBytes(6).toString('hex')}`;
  const template = templateUrl ? databaseName(templateUrl) : 'template0';
  await administer((sql) => sql`create database ${sql(name)} encoding 'UTF8' template ${sql(template)}`);

  const url = siblingUrl(configuredDatabaseUrl(), name);
  if (!templateUrl) await prepareDatabase(url);
  return { url, drop: () => administer((sql) => sql`drop database ${sql(name)}`) };
}

/** Readies a database for development, unless it holds anything that development did not put there. */
export async function claimDevelopmentDatabase(url: string): Promise<void> {
  await createDatabaseIfMissing(url);
  await withDatabase(url, async (sql) => {
    const tables = await sql<{ name: string }[]>`
      select tablename as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`;
    if (tables.length === 0) {
      await migrate(url);
      await setMark(sql, developmentMark);
    } else if (
      !tables.some(({ name }) => name === 'database_marks') ||
      !(await hasMark(sql, developmentMark))
    ) {
      throw new OperatorError(
        `The database "${databaseName(url)}" already holds data, and demo data must not join it. ` +
          'Point DATABASE_URL at an empty database, or unset it.',
      );
    }
  });
  await prepareDatabase(url);
}
