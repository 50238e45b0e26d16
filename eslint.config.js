const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import its own directories and those of later layers. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['store'],
  ['db'],
  ['services'],
  ['domain', 'locales', 'constants'],
];
const SHIPPED_FILES = ['index.ts', ...LAYERS.flat().map((directory) => `${directory}/**/*.{ts,tsx}`)];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const TOOLING_DIRECTORIES = ['./dev', './test', './e2e', './scripts'];

const layerZones = LAYERS.flatMap((directories, index) => {
  const from = [
    ...LAYERS.slice(0, index).flatMap((layer) => layer.map((name) => `./${name}`)),
    ...TOOLING_DIRECTORIES,
  ];
  return directories.map((directory) => ({ target: `./${directory}`, from }));
});

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const RESTRICTED_SYNTAX = [
  {
    selector:
      'CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
    message: `Iterator helpers: ${HERMES_MESSAGE}`,
  },
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
    message: 'Take colours from constants/theme.ts.',
  },
  { selector: 'JSXText[value=/[A-Za-z가-힣]/]', message: 'Take text from locales/.' },
  { selector: 'BinaryExpression > Literal[value="web"]', message: 'Browser-specific code belongs in dev/.' },
];

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results'] },
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './index.ts', from: TOOLING_DIRECTORIES }] },
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'Temporal', 'Iterator', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  { files: ['constants/theme.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }] },
  },
]);
