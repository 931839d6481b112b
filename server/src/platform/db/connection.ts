import postgres from 'postgres';

export type Database = postgres.Sql;
/** The pool or a transaction. */
export type Sql = postgres.ISql;
export type Transaction = postgres.TransactionSql;
/** A piece of SQL to nest in a statement. Awaiting it, or returning it from an async function, runs it. */
export type Fragment = postgres.Fragment;

export function connect(url: string, poolSize = 2): Database {
  return postgres(url, {
    max: poolSize,
    connect_timeout: 10,
    queue_timeout: 30,
    connection: {
      application_name: 'expat-social',
      TimeZone: 'UTC',
      // JIT compilation takes longer than any of our statements runs.
      jit: 'off',
      // In kB. Every GIN search scans the whole pending list, so it is kept short.
      gin_pending_list_limit: 256,
    },
    transform: { column: { from: postgres.toCamel, to: postgres.fromCamel } },
    // Counts and sums of fen stay far below 2^53.
    types: { bigint: { to: 20, from: [20], parse: Number, serialize: String } },
    onnotice: () => undefined,
  });
}

/** Opens the database for one piece of work. */
export async function withDatabase<Result>(
  url: string,
  work: (sql: Database) => Promise<Result>,
): Promise<Result> {
  const sql = connect(url);
  try {
    return await work(sql);
  } finally {
    await sql.end();
  }
}
