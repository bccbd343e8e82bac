const { resolve } = require('node:path');
const { getDefaultConfig } = require('@react-native/metro-config');

// The app's configuration without NativeWind, which would compile styles that no script here uses.
module.exports = getDefaultConfig(resolve(__dirname, '../..'));
