const { nodeSettings } = require('./nodeSettings');

/** The domain, and the app's services on real SQLite against the in-memory fake server. */
exports.logicProject = {
  ...nodeSettings,
  displayName: 'logic',
  testMatch: ['<rootDir>/{domain,src}/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/native/'],
};
