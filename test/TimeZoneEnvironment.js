const { TestEnvironment } = require("jest-environment-node");

/** Tests receive a copy of `process.env`, so only the environment can change the zone that `Date` uses. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => void (process.env.TZ = timeZone);
    this.global.setTimeZone("UTC");
  }

  handleTestEvent({ name }) {
    if (name === "test_start") this.global.setTimeZone("UTC");
  }
};
