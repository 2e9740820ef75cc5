const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'Europe/London';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Provides the global `setTimeZone(name)`, and restores `DEFAULT_TIME_ZONE` before each test.
 * A test cannot set `process.env.TZ` itself, because Jest gives it a copy of `process`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') {
      setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
