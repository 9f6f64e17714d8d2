const babelOptions = {
  configFile: false,
  // pdfkit's dependencies find their data files through `import.meta.url`.
  plugins: ['babel-plugin-transform-import-meta'],
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

/** Jest settings for tests that run in plain Node, without React Native. */
exports.nodeSettings = {
  testEnvironment: 'node',
  setupFilesAfterEnv: ['<rootDir>/test/jest/storageCleanup.js'],
  transform: { '\\.[jt]s$': ['babel-jest', babelOptions] },
  // The plural rules polyfill is published only as ES modules.
  transformIgnorePatterns: ['node_modules/(?!@formatjs/)'],
};
