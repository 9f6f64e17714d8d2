const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds `setTimeZone(name)` to a test file's globals, for the rest of the calling test. A test
 * cannot set TZ itself, because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = this.initialTimeZone;
    }
  }
};
