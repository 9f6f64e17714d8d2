const { createPhoneProject } = require('./test/jest/phoneProject');
const { logicProject } = require('./test/jest/logicProject');
const { serverProject } = require('./test/jest/serverProject');

module.exports = {
  projects: [logicProject, serverProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 60_000,
};
