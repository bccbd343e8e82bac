import 'react-native-get-random-values';
import './global.css';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { setNativeAppearance } from '@/native-modules/AppearanceAdapter';
import { createNativeServices } from '@/native-modules/NativeServices';
import { name as appName } from './app.json';

/** The native projects pass `hasMapsKey` as an initial prop. */
function Root({ hasMapsKey }) {
  const [services] = useState(() => createNativeServices({ hasMapsKey }));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} onAppearanceChange={setNativeAppearance} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
