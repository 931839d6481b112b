import { Refusal } from '../refusal.ts';
import type { Fragment, Sql } from './connection.ts';

/** A JSON array of the single column that `rows` selects, in its order. */
export function jsonArray(sql: Sql, rows: Fragment): Fragment {
  return sql`array_to_json(array(${rows}))`;
}

/** Runs a read's statement from inside an action. Refuses with `not_found` when it selects nothing. */
export async function fetchJson<Value>(sql: Sql, statement: Fragment): Promise<Value> {
  const [row] = await sql<{ value: Value | null }[]>`select (${statement}) as value`;
  if (!row || row.value === null) throw new Refusal('not_found');
  return row.value;
}
