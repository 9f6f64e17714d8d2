const { availableParallelism } = require('node:os');
const { createPhoneProject } = require('./test/jest/phoneProject');
const { logicProject } = require('./test/jest/logicProject');
const { serverProject } = require('./test/jest/serverProject');

/** Each worker can open 20 database connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 4;

module.exports = {
  projects: [logicProject, serverProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
};
