const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-reanimated/jest/resolver');

/** Jest accepts one resolver, and both React Native and Reanimated need theirs. */
module.exports = function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (path, nestedOptions) =>
      resolveReactNative(path, { ...nestedOptions, defaultResolver: options.defaultResolver }),
  });
};
