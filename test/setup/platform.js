const { Platform, ScrollView, View } = require('react-native');

require('react-native-reanimated').setUpTests();

// NativeWind skips component registration when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

injectData(require(`../../build/styles.${Platform.OS}.json`));

function reportLayoutOnMount(Component, height) {
  Component.prototype.componentDidMount = function dispatchLayout() {
    const layout = { x: 0, y: 0, width: 390, height };
    this.props.onLayout?.({ nativeEvent: { layout }, persist: () => undefined });
  };
}

// LegendList mounts no rows until it has a size, and ignores touches until its rows have one.
reportLayoutOnMount(ScrollView, 844);
reportLayoutOnMount(View, 60);
