module.exports = {
  presets: ['babel-preset-expo'],
  // Metro has `import()`, and Jest only behind an experimental flag.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
