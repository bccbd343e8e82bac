import NetInfo from '@react-native-community/netinfo';
import type { Network } from '@/types/services/Network';

export function createNetworkAdapter(): Network {
  const listeners = new Set<() => void>();
  let isConnected = true;

  // By default, netinfo polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    // null means unknown, which is treated as online.
    isConnected = state.isConnected !== false;
    for (const listener of listeners) {
      listener();
    }
  });

  return {
    isOnline: () => isConnected,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
