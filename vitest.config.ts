import { defineConfig } from 'vitest/config';

const onPostgres = {
  globalSetup: ['apps/api/tests/support/template.ts', 'apps/api/tests/support/build.ts'],
  setupFiles: 'apps/api/tests/support/each-file.ts',
  // Each file has its own server and database. Sharing loaded modules saves seconds a file.
  isolate: false,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    // Each worker has a pool of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        test: { ...onPostgres, name: 'api', include: ['apps/api/tests/**/*.test.ts'], testTimeout: 60_000 },
      },
      {
        test: {
          ...onPostgres,
          name: 'stress',
          include: ['apps/api/tests/**/*.stress.ts'],
          testTimeout: 900_000,
        },
      },
      { test: { name: 'contract', include: ['packages/contract/tests/**/*.test.ts'] } },
      { test: { name: 'bundles', include: ['e2e/bundles/*.test.ts'], hookTimeout: 600_000 } },
    ],
  },
});
