const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let sqlitePromise;

/** Loads the ESM-only SQLite build outside Jest's sandbox, once per worker, as the global `sqlite`. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then((module) => module.default());
    this.global.sqlite = await sqlitePromise;
  }
};
