const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const tests = ['**/__tests__/**', 'e2e/**'];
const from = (group, message, rest) => ({ group, message, ...rest });

const dev = from(['**/dev/**'], 'Shipped code never imports dev/.');
const server = from(['@server/*', '**/server/**'], 'The app and the server share only domain/.');
const app = from(['@/*', '**/src/**'], 'The app and the server share only domain/.');
const contractValues = from(
  ['zod', '@domain/contract', '@domain/contract/*'],
  'The app takes only types from the contract, which keeps zod out of its bundle.',
  { allowTypeImports: true }
);
const services = from(['@/services/*'], 'Screens reach services through hooks.', {
  allowTypeImports: true,
});
const screens = from(
  ['@/hooks/*', '@/components/*'],
  'Imports run from route to hook to service.',
  { allowTypeImports: true }
);
const frameworks = from(
  ['react', 'react-native', 'express', 'drizzle-orm', 'node:*'],
  'domain/ has no framework and no I/O.'
);

const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'test-results'] },
  expo,
  // The type check and the tests already prove that imports resolve, and much sooner.
  {
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map(rule => [`import/${rule}`, 'off'])
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  // That rule is for code that Metro bundles.
  { ignores: ['src/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  forbid(['domain/**/*.ts'], dev, server, app, frameworks),
  forbid(['server/**/*.ts'], dev, app),
  forbid(['src/**/*.{ts,tsx}'], dev, server, contractValues),
  forbid(['src/{app,components}/**/*.{ts,tsx}'], dev, server, contractValues, services),
  forbid(['src/{services,store,lib}/**/*.ts'], dev, server, contractValues, screens),
]);
