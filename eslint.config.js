const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const PLAIN_FOLDERS = [
  'analysis',
  'backup',
  'choreography',
  'greeting',
  'jokes',
  'karaoke',
  'lib',
  'lyrics',
  'playback',
  'show',
  'songs',
  'sound',
  'storage',
  'unlock',
];
const FEATURES = [...PLAIN_FOLDERS, 'stage', 'video'].map((folder) => `./src/${folder}`);
const PROTOCOL = ['./unlock/protocol.ts', './unlock/codes.ts'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVICE_MODULES = {
  regex: '^(expo(?!-font)|react-native-(audio-api|video-trim)|onnxruntime-(?!common)|node:)',
  message: 'Device modules live in src/phone, behind a service.',
};
const REACT = { regex: '^(react|@react|@shopify)', message: 'This folder is plain TypeScript.' };
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

// Jest or the preview has each of these, so no test would fail.
const message = "A phone doesn't have this, or has only part of it.";
const NOT_ON_PHONES = {
  globals: [
    'Buffer',
    'crypto',
    'document',
    'localStorage',
    'navigator',
    'TextDecoder',
    'WebAssembly',
    'window',
  ].map((name) => ({ name, message })),
  properties: [
    { property: 'toSorted', message },
    { property: 'throwIfAborted', message },
    { object: 'signal', property: 'reason', message },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
  ],
};

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', 'dev/public', '**/.expo', '**/.venv']),
  expo,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    rules: {
      // The type checker does these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin'], ['external']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './server', './test', './tools'] },
            {
              target: [...FEATURES, './src/services'],
              from: ['./src/screens', './src/components', './src/ui', './src/phone'],
            },
            {
              target: ['./src/services', './src/lib'],
              from: FEATURES.filter((folder) => folder !== './src/lib'),
            },
            { target: './src/ui', from: ['./src/screens', './src/components', './src/phone'] },
            { target: './src/components', from: './src/screens', except: ['./routes.ts'] },
            { target: ['./src/screens', './src/components'], from: './src/phone' },
          ],
        },
      ],
    },
  },
  {
    // The server is deployed without the app's packages, so it shares only the protocol.
    files: ['server/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './server', from: './src', except: PROTOCOL }] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', ...NOT_ON_PHONES.globals],
      'no-restricted-properties': ['error', ...NOT_ON_PHONES.properties],
    },
  },
  {
    // Nothing is uploaded: only the purchase client may reach the network.
    files: ['src/**'],
    ignores: [...TESTS, 'src/unlock/purchaseClient.ts'],
    rules: {
      'no-restricted-globals': ['error', ...NOT_ON_PHONES.globals, ...NETWORK],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, 'src/phone/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES] }] },
  },
  {
    files: PLAIN_FOLDERS.map((folder) => `src/${folder}/**`),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES, REACT] }] },
  },
]);
