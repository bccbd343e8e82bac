import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { createNativeServices } from '@/native-modules/NativeServices';
import { memoizeByKey } from '@/utils/memoizeByKey';
import { name as appName } from './app.json';

// One instance per process, although Android mounts Root again when it recreates the activity.
const getServices = memoizeByKey((hasMapsKey) => createNativeServices({ hasMapsKey }));

/** The native projects pass `hasMapsKey` as an initial prop. */
function Root({ hasMapsKey }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={getServices(hasMapsKey)} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
