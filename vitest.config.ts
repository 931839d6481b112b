import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'server',
          include: ['test/{server,contract}/**/*.test.ts'],
          globalSetup: 'test/support/template-database.ts',
          // Each file has its own database and server, so files can share loaded modules.
          isolate: false,
          // Import CommonJS packages exactly as Node does in production.
          deps: { interopDefault: false },
          testTimeout: 90_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      { test: { name: 'app', include: ['test/app/**/*.test.ts'], testTimeout: 90_000 } },
    ],
  },
});
