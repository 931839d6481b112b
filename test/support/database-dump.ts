/** Every row of every table in the catalogue, as `{ table, text }`, except the bundled city list. */
export async function dumpDatabase(sql) {
  const [{ statement }] = await sql`
    select string_agg(
      format('select %L as table, to_jsonb(t)::text as text from only %s t', oid::regclass, oid::regclass),
      ' union all ' order by oid) as statement
    from pg_class
    where relkind = 'r' and relname <> 'cities'
      and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`;
  return [...(await sql.unsafe(statement, [], { prepare: true }))];
}

/** The rows that contain any of `searchTerms`. */
export async function findRowsContaining(sql, searchTerms) {
  return (await dumpDatabase(sql)).filter(({ text }) => searchTerms.some((term) => text.includes(term)));
}

/** The rows of `rows` that `otherRows` lacks. */
export function subtractRows(rows, otherRows) {
  const otherKeys = new Set(otherRows.map(({ table, text }) => table + text));
  return rows.filter(({ table, text }) => !otherKeys.has(table + text));
}
