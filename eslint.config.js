import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const SERVER = { group: ['**/server/**'], message: 'Only the server imports the server.' };
const APP = { group: ['**/app/src/**', '@rafiq/app'], message: 'Only the app imports the app.' };
const IO = { group: ['node:*', 'react', 'react-native*'], message: 'Rules do no I/O.' };
const ZONES = { group: ['@date-fns/tz'], message: 'Hermes cannot run it. Use common/calendar.' };
const NOT_ON_PHONES = { message: 'Phones lack it, or differ from Node and the preview.' };
const PHONE_ENGINE = {
  'no-restricted-properties': [
    'error',
    ...[
      ...[
        'toSorted',
        'formatToParts',
        'toLocaleString',
        'toLocaleDateString',
        'toLocaleTimeString',
      ],
      ...['isSubsetOf', 'isSupersetOf', 'isDisjointFrom', 'toBase64', 'fromBase64', 'fromAsync'],
    ].map(property => ({ property, ...NOT_ON_PHONES })),
    { object: 'Intl', allowProperties: ['DateTimeFormat', 'PluralRules'], ...NOT_ON_PHONES },
    { object: 'crypto', allowProperties: ['getRandomValues'], ...NOT_ON_PHONES },
  ],
  'no-restricted-globals': [
    'error',
    ...['URL', 'Iterator', 'Temporal', 'localStorage', 'ReadableStream', 'WebAssembly'].map(
      name => ({ name, ...NOT_ON_PHONES }),
    ),
  ],
};
const TESTS = ['**/*.test.{js,jsx}', '**/__tests__/**', '**/testing/**'];

export default [
  { ignores: ['app/preview/dist', 'app/android', 'app/ios', 'data', 'test-results'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx', '.json'] })],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { ignores: ['app/src/**', 'rules/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.node } },
  {
    files: ['e2e/**', 'bench/**', 'app/preview/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['rules/**'],
    ignores: TESTS,
    rules: {
      ...forbid(SERVER, APP, IO, ZONES),
      'no-restricted-syntax': [
        'error',
        {
          selector: `NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']`,
          message: 'Rules are handed the time.',
        },
      ],
    },
  },
  { files: ['server/**'], rules: forbid(APP) },
  {
    files: ['app/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': hooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
      },
    },
    rules: {
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/**', 'app/App.jsx'],
    ignores: TESTS,
    rules: { ...forbid(SERVER, ZONES), 'no-console': 'error' },
  },
  { files: ['app/src/**', 'rules/**'], ignores: TESTS, rules: PHONE_ENGINE },
  { files: TESTS.map(pattern => `app/${pattern}`), languageOptions: { globals: globals.jest } },
];
