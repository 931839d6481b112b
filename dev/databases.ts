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
  /** Also drops the remaining copies of this database. */
  drop(): Promise<void>;
}

async function administer(work: (sql: Database) => Promise<unknown>): Promise<void> {
  await withDatabase(siblingUrl(configuredDatabaseUrl(), 'postgres'), work).catch(explainUnreachable);
}

async function dropWithCopies(sql: Database, name: string): Promise<void> {
  const databases = await sql<{ datname: string }[]>`
    select datname from pg_database where starts_with(datname, ${name})`;
  for (const { datname } of databases) await sql`drop database ${sql(datname)}`;
}

/** A prepared database for tests, a benchmark or a tour: new, or a copy of `templateUrl`. */
export async function createThrowAwayDatabase(templateUrl?: string): Promise<ThrowAwayDatabase> {
  const template = templateUrl ? databaseName(templateUrl) : 'template0';
  const name = `${templateUrl ? template : 'expat_social_tmp'}_${randomBytes(6).toString('hex')}`;
  await administer((sql) => sql`create database ${sql(name)} encoding 'UTF8' template ${sql(template)}`);

  const url = siblingUrl(configuredDatabaseUrl(), name);
  if (!templateUrl) await prepareDatabase(url);
  return { url, drop: () => administer((sql) => dropWithCopies(sql, name)) };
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
