const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the IANA time zone of its `@time-zone` docblock pragma. A test cannot set
 * `TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas['time-zone'];
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
