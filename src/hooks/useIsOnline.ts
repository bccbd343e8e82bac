import { useSyncExternalStore } from 'react';
import { useServices } from '@/hooks/useRuntime';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribeToChanges, network.isOnline);
}
