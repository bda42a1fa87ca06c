import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const APP_SOURCE = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'apps/mobile/test/**'];

// Each layer may import only itself and the layers after it.
const APP_LAYERS = [['app'], ['features', 'navigation'], ['api', 'database', 'platform', 'ui', 'i18n'], ['domain']];
const getLayerPaths = (layers) => layers.flat().map((name) => `${APP_SOURCE}/${name}`);
const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: getLayerPaths([layer]),
    from: getLayerPaths(APP_LAYERS.slice(0, index + 1)),
    message: 'Imports point from routes to features to shared layers to domain.',
  })),
  {
    target: ['./apps', './packages'],
    from: ['./dev', './e2e', './bench'],
    message: 'Only tests import development code.',
  },
  { target: './packages', from: './apps' },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server', from: './apps/mobile' },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'WebAssembly', 'Worker', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      'Segmenter',
      'DisplayNames',
      'RelativeTimeFormat',
      'PluralRules',
      'Locale',
      'ListFormat',
      'supportedValuesOf',
    ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
    { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
    { object: 'Uint8Array', property: 'fromBase64', message: HERMES_MESSAGE },
    { property: 'toSorted', message: HERMES_MESSAGE },
    { property: 'formatToParts', message: 'Intl.NumberFormat.prototype.formatToParts aborts the process on iOS.' },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'Pass a browser adapter from dev/ instead.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'apps/mobile/{android,ios}', 'test-results', 'playwright-report']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    // tsc checks these on the source, and each one parses every imported module again.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { ignores: ['apps/mobile/**'], rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' } },
  { files: ['apps/mobile/**/*.{ts,tsx}', 'packages/contracts/**/*.ts'], ignores: TEST_FILES, rules: HERMES_RULES },
  {
    files: ['apps/mobile/src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '(^|/|@)(react|expo)($|[-/])', message: 'domain imports no React or Expo.' }] },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    rules: { 'react/jsx-no-literals': ['error', { allowedStrings: ['·', '×'] }] },
  },
);
