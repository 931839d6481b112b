import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.ts';

if (existsSync('.env')) process.loadEnvFile();

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/support/database-pool.ts', './test/support/build-preview.ts'],
  fullyParallel: true,
  // Each worker holds up to 14 of PostgreSQL's default 100 connections.
  workers: Math.min(availableParallelism(), 4),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    // A page lives for seconds, so V8's optimising compilers cost more CPU time than they save.
    // The bytecode is kept for the next page load.
    launchOptions: chromiumOptions([
      '--js-flags=--liftoff-only --no-maglev --no-turbofan --no-flush-bytecode',
    ]),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // Node runs this TypeScript itself, and faster than Playwright's own transform.
  build: { external: ['**/{contract,server,dev}/**'] },
});
