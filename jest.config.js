const expoPreset = require('jest-expo/jest-preset');

// These ship only as ES modules, which Jest can't load untransformed.
const ES_MODULES = [
  '@shopify',
  '@exodus',
  'tinybase',
  'node-pg-migrate',
  'music-metadata',
  '@borewit',
  'media-typer',
  'strtok3',
  'token-types',
  'win-guid',
];
const [untransformed, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const shared = {
  testEnvironment: '<rootDir>/test/support/environment.js',
  // The sandbox is slow to look up a global, and React, sound and poses use these in every loop.
  sandboxInjectedGlobals: ['Array', 'Error', 'Infinity', 'Math', 'Number', 'Object', 'Symbol'],
  transform: { '\\.[jt]sx?$': '<rootDir>/test/support/transformer.js' },
  transformIgnorePatterns: [
    untransformed.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ...otherPatterns,
  ],
};

// `npm test` also enlarges V8's young heap, which spares screen tests most of their garbage collection.
module.exports = {
  // Jest would leave a core for its main process, which only waits.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/support/sequencer.js',
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,tools,test}/**/*.test.ts', '!**/test/browser/**'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      // The calls that React Native's mocks remember would keep each test's screens in memory.
      clearMocks: true,
      resolver: '<rootDir>/test/support/resolver.js',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreens.ts'],
    },
    { ...shared, displayName: 'server', testMatch: ['<rootDir>/server/**/*.test.ts'] },
    { ...shared, displayName: 'browser', testMatch: ['<rootDir>/test/browser/*.test.ts'] },
  ],
};
