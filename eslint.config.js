const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const NO_ZOD = { group: ['zod', '*/core/wire'], message: 'The app imports wire types only.' };
const NO_NODE = { group: ['node:*'], message: 'This code also runs on the phone.' };
const NO_AXIOS = { group: ['axios'], message: 'Only backend/ talks to the gateway.' };
const NO_FAKES = { group: ['**/*.fake', '**/testing/*'], message: 'Fakes are for tests.' };
const NO_ICON_ROOT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the root doubles the bundle.',
};
const APP_BANS = [NO_ZOD, NO_NODE, NO_FAKES, NO_ICON_ROOT];

const forbid = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});
const inApp = (...folders) => folders.map((folder) => `./app/src/${folder}`);

/** No row imports from a later one, except for the `SLICES` that make up the store. */
const APP_LAYERS = [
  ['utils', 'config', 'storage', 'backend'],
  ['platform', 'store'],
  ['sync'],
  ['session'],
  ['chat'],
  ['hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
];
const SLICES = { sync: ['./state'], chat: ['./drafts.slice.ts'] };
const APP_DIRECTIONS = APP_LAYERS.slice(1).flatMap((folders, index) =>
  folders.map((folder) => ({
    target: inApp(...APP_LAYERS.slice(0, index + 1).flat()),
    from: inApp(folder),
    except: SLICES[folder] ?? [],
  })),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios', 'test-results']),
  expo,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: './core', from: ['./app', './server'] },
            { target: './app', from: './server' },
            { target: './server', from: './app' },
            ...APP_DIRECTIONS,
            { target: inApp('screens', 'components'), from: inApp('storage', 'sync/storage') },
          ],
        },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  forbid(['core/**/*.ts'], [NO_NODE, { group: ['react*', 'expo*'], message: 'core is pure.' }]),
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], [object.name='Date'][property.name='now']",
          message: 'core has no clock: take the time as an argument.',
        },
      ],
    },
  },
  // React Compiler silently skips a component whose syntax it does not support.
  { files: ['app/**/*.{ts,tsx}'], rules: { 'react-hooks/todo': 'error' } },
  forbid(['app/App.tsx', 'app/src/**/*.{ts,tsx}'], [...APP_BANS, NO_AXIOS]),
  forbid(['app/src/backend/**/*.ts'], APP_BANS),
]);
