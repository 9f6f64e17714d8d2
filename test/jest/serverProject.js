const { nodeSettings } = require('./nodeSettings');

/** Tests that need the real server and PostgreSQL. */
exports.serverProject = {
  ...nodeSettings,
  displayName: 'server',
  testMatch: ['<rootDir>/{server,test,dev}/**/*.test.ts'],
};
