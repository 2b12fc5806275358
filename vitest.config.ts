import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker has a pool of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'api',
          include: ['apps/api/tests/**/*.test.ts'],
          globalSetup: 'apps/api/tests/support/template.ts',
          setupFiles: 'apps/api/tests/support/server.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      { test: { name: 'contract', include: ['packages/contract/tests/**/*.test.ts'] } },
      { test: { name: 'bundles', include: ['e2e/bundles/*.test.ts'], hookTimeout: 600_000 } },
    ],
  },
});
