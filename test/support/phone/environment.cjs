const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    // jest-expo replaces these with stubs; set-up-test-file.ts restores them, so that tests reach the API.
    this.global.nodeNetworking = { fetch, Headers, Request, Response, AbortController, AbortSignal };

    this.global.setTimeout = (...args) => {
      const timeout = setTimeout(...args);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  async teardown() {
    // Request timeouts and cache expiry are pending for minutes, and would keep the process alive.
    for (const timeout of this.timeouts) clearTimeout(timeout);
    await super.teardown();
  }
};
