import postgres from 'postgres';
import type { Database, Fragment } from './connection.ts';

interface PendingWrite {
  statement: Fragment;
  resolve: (rows: postgres.Row[] | Promise<postgres.Row[]>) => void;
  reject: (error: unknown) => void;
}

const maxGroupSize = 8;
const pendingWritesByPool = new Map<Database, PendingWrite[]>();

async function executeGroup(sql: Database, writes: PendingWrite[]): Promise<void> {
  if (writes.length === 1) return writes[0]?.resolve(writes[0].statement);
  try {
    const [, ...results]: postgres.Row[][] = await sql.batch([
      // A group holds unrelated locks in no fixed order, so it gives up long before it could cause a deadlock error.
      sql`select set_config('lock_timeout', '20ms', true)`,
      ...writes.map(({ statement }) => statement),
    ]);
    results.forEach((rows, index) => writes[index]?.resolve(rows));
  } catch (error) {
    // PostgreSQL rolled the whole group back. After a connection error its outcome is unknown.
    const isRolledBack = error instanceof postgres.PostgresError && error.severity === 'ERROR';
    for (const { statement, resolve, reject } of writes) {
      if (isRolledBack) resolve(sql`${statement}`);
      else reject(error);
    }
  }
}

/**
 * Runs and commits `statement`. Statements submitted in the same event loop iteration share one round trip and
 * one commit. If the group fails, each is run again alone, so one statement's error never reaches another caller.
 */
export function executeWithGroupCommit<Row>(sql: Database, statement: Fragment): Promise<Row[]> {
  const writes = pendingWritesByPool.get(sql) ?? [];
  if (writes.length === 0) {
    pendingWritesByPool.set(sql, writes);
    setImmediate(() => {
      pendingWritesByPool.delete(sql);
      while (writes.length > 0) void executeGroup(sql, writes.splice(0, maxGroupSize));
    });
  }
  const { promise, resolve, reject } = Promise.withResolvers<postgres.Row[]>();
  writes.push({ statement, resolve, reject });
  return promise as Promise<Row[]>;
}
