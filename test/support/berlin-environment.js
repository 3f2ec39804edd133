const { TestEnvironment } = require('jest-environment-node');

/** Puts the device in Berlin for one test file, which sees only a copy of `process.env`. */
module.exports = class BerlinEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  previousTimeZone = process.env.TZ;

  async setup() {
    process.env.TZ = 'Europe/Berlin';
    await super.setup();
  }

  async teardown() {
    await super.teardown();
    process.env.TZ = this.previousTimeZone;
  }
};
