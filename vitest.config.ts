import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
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
