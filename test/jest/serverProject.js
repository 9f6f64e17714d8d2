const { nodeSettings } = require('./nodeSettings');

/** Jest loads CommonJS, so Babel converts the packages that are published only as ES modules. */
const ESM_PACKAGES = [
  'fontkit',
  'linebreak',
  'brotli',
  'dfa',
  'unicode-properties',
  'unicode-trie',
  '@noble',
  '@formatjs',
];

/** Tests that need the real server and PostgreSQL. */
exports.serverProject = {
  ...nodeSettings,
  displayName: 'server',
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  testMatch: ['<rootDir>/{server,test,dev}/**/*.test.ts'],
  globalSetup: '<rootDir>/test/helpers/databaseGlobalSetup.ts',
  globalTeardown: '<rootDir>/test/helpers/databaseGlobalTeardown.ts',
};
