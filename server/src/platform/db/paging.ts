import type { Fragment, Sql } from './connection.ts';

/** A whole number written into the statement. A bound LIMIT would keep PostgreSQL from reusing its plan. */
export function literal(sql: Sql, value: number): Fragment {
  return sql.unsafe(String(Math.trunc(value)));
}

/**
 * Selects a `Page`. `rows` is ordered, has no limit, and selects `item` (JSON) and `cursor` (text).
 * `extraFields` are further `json_build_object` arguments.
 */
export function pageJson(sql: Sql, limit: number, rows: Fragment, extraFields?: Fragment): Fragment {
  const size = literal(sql, limit);
  return sql`
    select json_build_object(
      'items', coalesce(json_agg(item) filter (where row_number <= ${size}), '[]'),
      'next', case when count(*) > ${size} then min(cursor) filter (where row_number = ${size}) end
      ${extraFields ? sql`, ${extraFields}` : sql``})
    from (select item, cursor, row_number() over () from (${rows} limit ${size} + 1) fetched) numbered`;
}

interface TimeKeyset {
  /** Select this `as cursor`. */
  cursor: Fragment;
  /** The condition for rows after the given cursor. */
  isPastCursor: Fragment;
  order: Fragment;
}

/** The three pieces of a list paged by a time column with the id as tie-break, such as `r.created_at, r.id`. */
export function byTime(
  sql: Sql,
  [timeColumn, idColumn]: [string, string],
  cursor: string | undefined,
  direction: 'newestFirst' | 'oldestFirst' = 'newestFirst',
): TimeKeyset {
  const [time, id] = [sql(timeColumn), sql(idColumn)];
  const [cursorTime, cursorId] = cursor?.split('_') ?? [];
  const newestFirst = direction === 'newestFirst';
  return {
    cursor: sql`(to_json(${time}) #>> '{}') || '_' || ${id}`,
    isPastCursor:
      cursorTime && cursorId
        ? sql`(${time}, ${id}) ${newestFirst ? sql`<` : sql`>`} (${cursorTime}::timestamptz, ${cursorId}::uuid)`
        : sql`true`,
    order: newestFirst ? sql`${time} desc, ${id} desc` : sql`${time}, ${id}`,
  };
}
