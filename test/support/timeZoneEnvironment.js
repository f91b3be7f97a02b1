const { TestEnvironment } = require('jest-environment-node');

/** A test sees only a copy of `process.env`, so it changes the time zone through this global. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
