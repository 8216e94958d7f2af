const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds `setProcessTimeZone`. A test's own `process.env` is a copy, which Node does not read. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
