import type { Storage } from '../ports/storage';

// Forward only, one statement each, and safe to run twice: SQLite's user_version counts those that have run.
const migrations = [
  'create table if not exists preferences (name text primary key, value text not null)',
  `create table if not exists cache (
    hash text primary key, owner text not null, endpoint text not null, entry text not null, saved_at integer not null)`,
  'create table if not exists drafts (id text primary key, account_id text not null, draft text not null)',
];

export async function migrateStorage(storage: Storage): Promise<void> {
  const [stored] = await storage.execute<{ user_version: number }>('pragma user_version');
  for (const [index, statement] of migrations.entries()) {
    if (index < (stored?.user_version ?? 0)) continue;
    await storage.execute(statement);
    await storage.execute(`pragma user_version = ${index + 1}`);
  }
}
