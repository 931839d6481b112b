const venueAggregateColumns = [
  'rating_sum',
  'review_count',
  'avg_rating',
  'cover_json',
  'cover_author_id',
  'tags',
  'usual_spend_fen',
  'popularity_order',
  'rating_order',
];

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

/** Removes from each row of `venues` the columns that follow its reviews, which any member may change. */
function omitVenueAggregates(rows) {
  return rows.map(({ table, text }) => {
    if (table !== 'venues') return { table, text };
    const columns = JSON.parse(text);
    for (const name of venueAggregateColumns) delete columns[name];
    return { table, text: JSON.stringify(columns) };
  });
}

/** The rows that only their owner or an editor may change: those that contain any of `ownerIds`, and every venue. */
export async function findProtectedRows(sql, ownerIds) {
  const rows = omitVenueAggregates(await dumpDatabase(sql));
  return rows.filter(({ table, text }) => table === 'venues' || ownerIds.some((id) => text.includes(id)));
}
