import type { Sql } from './connection.ts';

/** Facts about the database as a whole, such as that development tooling owns it. */
export async function hasMark(sql: Sql, name: string): Promise<boolean> {
  const marks = await sql`select from database_marks where name = ${name}`;
  return marks.length > 0;
}

/** Whether the mark is new. In a transaction, it waits for any other that is setting the same one. */
export async function setMark(sql: Sql, name: string): Promise<boolean> {
  const added = await sql`insert into database_marks (name) values (${name}) on conflict do nothing`;
  return added.count > 0;
}

export const developmentMark = 'development';
