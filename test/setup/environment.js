const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let sqlitePromise;

module.exports = class FakeDeviceEnvironment extends ReactNativeEnvironment {
  intervals = [];

  async setup() {
    await super.setup();
    // The SQLite build is ESM-only, so it loads outside Jest's sandbox, once per worker.
    sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then((module) => module.default());
    this.global.sqlite = await sqlitePromise;
    this.global.setInterval = (...parameters) => {
      const interval = setInterval(...parameters);
      this.intervals.push(interval);
      return interval;
    };
  }

  async teardown() {
    // A simulated process death never stops its GPS watch, whose interval keeps the worker alive.
    for (const interval of this.intervals) {
      clearInterval(interval);
    }
    await super.teardown();
  }
};
