import { DatabaseSync } from 'node:sqlite';
import { vi } from 'vitest';
import { migrateStorage } from '../../app/src/data/storage-schema.ts';

/** The parts of a phone that the app's data layer needs, on real SQLite. */
export async function createDevice() {
  const database = new DatabaseSync(':memory:');
  const keptFiles = new Set();
  const device = {
    appVersion: '1',
    keptFiles,
    storage: { execute: async (statement, values = []) => database.prepare(statement).all(...values) },
    files: { list: async () => [...keptFiles], remove: async (name) => void keptFiles.delete(name) },
    errorReporter: { report: vi.fn() },
  };
  await migrateStorage(device.storage);
  return device;
}
