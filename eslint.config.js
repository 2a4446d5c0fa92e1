const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'server/test/**'];

/** Forbids the files in `target` to import the listed directories. */
function forbidImports(target, directories) {
  return { target: `./${target}`, from: directories.map((directory) => `./${directory}`) };
}

const LAYERS_ABOVE_STATE = ['src/screens', 'src/navigation'];
const DATA_LAYERS = ['src/services', 'src/state', 'src/storage', 'src/api'];

const IMPORT_ZONES = [
  forbidImports('domain', ['src', 'server', 'dev', 'node_modules']),
  forbidImports('server/src', ['src', 'dev', 'e2e']),
  forbidImports('src', ['server', 'dev', 'e2e']),
  forbidImports('index.ts', ['server', 'dev', 'e2e']),
  forbidImports('src/components', [...LAYERS_ABOVE_STATE, ...DATA_LAYERS]),
  forbidImports('src/i18n', [...LAYERS_ABOVE_STATE, ...DATA_LAYERS, 'src/components']),
  forbidImports('src/storage', [...LAYERS_ABOVE_STATE, 'src/services', 'src/state']),
  forbidImports('src/api', [...LAYERS_ABOVE_STATE, 'src/services', 'src/state']),
  forbidImports('src/services', LAYERS_ABOVE_STATE),
  forbidImports('src/state', LAYERS_ABOVE_STATE),
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.cache', '.expo', 'android', 'ios', 'src/api/schema.d.ts']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // TypeScript reports these, and the plugin would parse every dependency to do so.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    // Playwright names its fixture callback `use`, which is not a React hook.
    files: ['e2e/**', 'server/**', 'dev/node/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
]);
