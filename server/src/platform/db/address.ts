import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { OperatorError } from '../operator-error.ts';
import { type Database, withDatabase } from './connection.ts';

const databaseMissing = '3D000';

/** `DATABASE_URL`, or else the development database, reached as psql would: by local socket, as this user. */
export function configuredDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGUSER } = process.env;
  const host = PGHOST ?? (existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp');
  const query = new URLSearchParams({ host, user: PGUSER ?? userInfo().username });
  return DATABASE_URL || `postgresql:///expat_social_dev?${query.toString()}`;
}

export function databaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** The address of another database on the same PostgreSQL server. */
export function siblingUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

/** `url` with the role that `sql` uses. Given no role, node-postgres reads only $USER, which services often lack. */
export function addRoleToUrl(url: string, sql: Database): string {
  const urlWithRole = new URL(url);
  urlWithRole.searchParams.set('user', sql.options.user as string);
  return urlWithRole.href;
}

export function explainUnreachable(error: Error & { code?: string }): never {
  const advice =
    error.code === databaseMissing
      ? 'Check the name in DATABASE_URL, or create the database with createdb.'
      : 'Start PostgreSQL 15 or later, then either set DATABASE_URL or give yourself a role:\n' +
        '  sudo -u postgres createuser --createdb "$USER"';
  throw new OperatorError(`Cannot use PostgreSQL: ${error.message || error.code}\n${advice}`);
}

/** Whether the database had to be made. */
export async function createDatabaseIfMissing(url: string): Promise<boolean> {
  const isMissing = await withDatabase(url, (sql) => sql`select`).then(
    () => false,
    (error: Error & { code?: string }) => error.code === databaseMissing || explainUnreachable(error),
  );
  if (isMissing) {
    await withDatabase(
      siblingUrl(url, 'postgres'),
      (sql) => sql`create database ${sql(databaseName(url))} encoding 'UTF8' template template0`,
    ).catch(explainUnreachable);
  }
  return isMissing;
}
