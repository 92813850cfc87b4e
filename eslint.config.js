const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
  'device',
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'context',
  'services',
  'db',
  'fieldTypes',
  'theme',
  'locales',
  'utils',
  'constants',
];

const LAYER_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  {
    target: LAYERS.slice(0, LAYERS.indexOf('services')).map((layer) => `./src/${layer}`),
    from: './src/db',
    message: 'Only services use SQL.',
  },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './e2e', './bench'] },
  { target: './App.js', from: './src/device', message: 'The entry point passes the device in.' },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_METHODS = ['fetch', 'downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'];
const MISSING_GLOBALS = ['Buffer', 'crypto', 'TextDecoder', 'window', 'document', 'localStorage', 'process', '__DEV__'];
const MISSING_METHODS = ['toSorted', 'toBase64', 'formatToParts', 'localeCompare', 'toWellFormed'];
const MISSING_STATICS = [
  'Array.fromAsync',
  'Object.groupBy',
  'Map.groupBy',
  'Uint8Array.fromBase64',
  'Intl.RelativeTimeFormat',
  'Intl.ListFormat',
  'Intl.Segmenter',
  'Intl.Locale',
  'Intl.DisplayNames',
];
const OFFLINE_MESSAGE = 'The app has no network code.';
const HERMES_MESSAGE = 'Missing or too slow on Hermes.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE_MESSAGE })),
        ...MISSING_GLOBALS.map((name) => ({ name, message: 'Not for code that runs on the phone.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: OFFLINE_MESSAGE })),
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...MISSING_STATICS.map((name) => ({
          object: name.split('.')[0],
          property: name.split('.')[1],
          message: HERMES_MESSAGE,
        })),
        ...['withTransactionAsync', 'withExclusiveTransactionAsync'].map((property) => ({
          property,
          message: 'Use runTransaction, which holds the queue.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes has no iterator helpers. Spread into an array first.',
        },
      ],
    },
  },
  {
    files: ['src/{services,db,fieldTypes,locales,utils,constants}/**', 'src/theme/colors.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)|/theme$', message: 'This layer runs under plain Node.' }] },
      ],
    },
  },
  { files: ['*.config.js', '{dev,test,e2e,bench,plugins}/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  // A Playwright fixture's `use` callback is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
