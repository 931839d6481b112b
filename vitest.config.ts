import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

if (existsSync('.env')) process.loadEnvFile();

export default defineConfig({
  test: {
    // Each worker holds up to 28 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 3),
    projects: [
      {
        test: {
          name: 'server',
          include: ['test/{server,contract}/**/*.test.ts'],
          globalSetup: 'test/support/database-pool.ts',
          // Each file has an empty database and its own server, so files can share loaded modules.
          isolate: false,
          // Import CommonJS packages exactly as Node does in production.
          deps: { interopDefault: false },
          testTimeout: 90_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      {
        test: {
          name: 'phone',
          include: ['test/phone/*.test.ts'],
          globalSetup: 'test/support/database-pool.ts',
          testTimeout: 300_000,
          hookTimeout: 300_000,
          expect: { poll: { timeout: 60_000 } },
        },
      },
      {
        test: {
          name: 'faults',
          include: ['test/faults/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 900_000,
          // A payment whose notification was lost settles at the next scheduled poll.
          expect: { poll: { timeout: 300_000, interval: 1000 } },
        },
      },
      { test: { name: 'app', include: ['test/app/**/*.test.ts'], testTimeout: 90_000 } },
    ],
  },
});
