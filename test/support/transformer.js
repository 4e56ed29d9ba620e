const { createHash } = require('node:crypto');

const babelJest = require('babel-jest');
const esbuild = require('esbuild');

/** Flow, mocks that are hoisted, Expo's inlined values, and worklets, whether marked or implied. */
const NEEDS_BABEL =
  /@(no)?flow|jest\.mock\(|process\.env\.EXPO_OS|['"](worklet|react-native-(gesture-handler|reanimated|worklets))['"]/;

/** Under Jest these run as on the web, where only Reanimated's hooks check for worklets. */
const RUNS_WITHOUT_BABEL = /node_modules.(react-native-(reanimated(?!.*hook)|worklets)|@shopify)/;

const withBabel = babelJest.createTransformer({
  caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes' },
});

const OPTIONS = {
  banner: "'use strict';",
  format: 'cjs',
  jsx: 'automatic',
  sourcemap: true,
  // Jest has `import()` only behind an experimental flag.
  supported: { 'dynamic-import': false },
};

const withEsbuild = {
  getCacheKey: (source, path) =>
    createHash('sha1')
      .update(JSON.stringify([esbuild.version, OPTIONS, path]))
      .update(source)
      .digest('hex'),

  process(source, path) {
    const loader = path.match(/\.(tsx?)$/)?.[1] ?? 'jsx';
    return esbuild.transformSync(source, { ...OPTIONS, loader, sourcefile: path });
  },
};

// Babel takes minutes over the app and its libraries, so it gets only the files that need it.
const transformerFor = (source, path) =>
  NEEDS_BABEL.test(source) && !RUNS_WITHOUT_BABEL.test(path) ? withBabel : withEsbuild;

module.exports = {
  getCacheKey: (...file) => transformerFor(...file).getCacheKey(...file),
  process: (...file) => transformerFor(...file).process(...file),
};
