import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { noImportCircles } from './scripts/lint/no-import-circles.js';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const SERVER = { regex: '(^|/)server/', message: 'Only the server imports the server.' };
const APP = { regex: '(^|/)mobile/', message: 'Only the app imports the app.' };
const IO = { regex: '^(node:|drizzle-orm|fastify|react)', message: 'This folder is pure: no I/O and no framework.' };
const ICON_ROOT = { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import each icon by its path.' };

const LAYERS = 'Routes call services, and services call queries.';

/** Imports run one way; each row names what a folder may not reach. */
const boundary = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['dist', 'data', 'data-demo', 'test-results', 'mobile/{android,ios,dist,public,.expo}']),
  {
    files: ['mobile/**'],
    extends: [
      expo.map(({ plugins: { '@typescript-eslint': _shared, ...plugins } = {}, ...rest }) => ({ ...rest, plugins })),
    ],
    // TypeScript checks imports, and far sooner than the import plugin can.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: [...TESTS, 'mobile/*.js', 'mobile/plugins/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    files: ['{shared,server,mobile/src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { project: { rules: { 'no-import-circles': noImportCircles } } },
    rules: { 'project/no-import-circles': 'error' },
  },
  boundary(['shared/**'], SERVER, APP, IO),
  boundary(['server/**'], APP),
  boundary(['server/valuation/**'], APP, IO, { regex: '/(features|platform|http)/', message: 'Valuation is pure.' }),
  boundary(['server/{platform,http}/**'], APP, { regex: '/features/', message: 'Features stand on the frame.' }),
  boundary(['server/features/*/routes.ts'], APP, { regex: '^drizzle-orm', message: LAYERS }),
  boundary(['server/features/*/service.ts'], APP, { regex: 'routes$', message: LAYERS }),
  boundary(['server/features/*/queries.ts'], APP, { regex: '(routes|service)$', message: LAYERS }),
  boundary(['server/features/*/tables.ts'], APP, {
    regex: '^\\.(?!.*/(tables|db/columns)$)',
    message: 'A table imports only columns, and other tables for its keys.',
  }),
  boundary(['mobile/**'], SERVER, ICON_ROOT),
  boundary(['mobile/src/components/**'], SERVER, ICON_ROOT, {
    regex: '/(api|screens)/',
    allowTypeImports: true,
    message: 'Components never fetch: take data and callbacks as props.',
  }),
);
