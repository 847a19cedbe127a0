const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Saves the Node globals that jest-expo replaces and the fake server needs. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetchGlobals = { Blob, FormData, Headers, Request, Response, TextDecoder, URL };
  }
};
