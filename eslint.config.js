import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const devTooling = { group: ['**/dev/**'], message: 'The product works with dev/ deleted.' };

const forbidImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [devTooling, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'e2e/results']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/preview/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/*.cjs', 'apps/mobile/tests/support/setup.ts'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(['apps/*/src/**', 'packages/*/src/**']),
  forbidImports(['apps/api/src/routes/**'], {
    group: ['kysely', '**/database/**'],
    message: 'Queries belong in a service.',
  }),
  forbidImports(['apps/api/src/services/**'], {
    group: ['fastify', '**/routes/**', '**/http/**'],
    message: 'A service knows no HTTP.',
  }),
  forbidImports(['apps/mobile/app/**', 'apps/mobile/src/components/**'], {
    group: ['axios', '**/lib/api/client'],
    message: 'Screens get their data from hooks.',
  }),
  forbidImports(['apps/mobile/src/lib/**', 'apps/mobile/src/stores/**'], {
    group: ['**/components/**', '**/hooks/**'],
    message: 'Imports run from routes to components and hooks, and from those to lib.',
  }),
);
