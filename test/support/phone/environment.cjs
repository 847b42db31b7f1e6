const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes Node's networking, which jest-expo replaces with stubs, so that tests reach the loopback API. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = { fetch, Headers, Request, Response, AbortController, AbortSignal };
  }
};
