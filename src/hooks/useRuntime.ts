import { createContext, useContext } from 'react';
import type { OverlayStore } from '@/hooks/overlayStore';
import type { SettingsStore } from '@/settings/SettingsStore';
import type { Database } from '@/systems/database/Database';
import type { SystemContext } from '@/systems/SystemContext';
import type { Services } from '@/types/Services';

/** Everything that `App` builds at startup. Pass it wherever a `SystemContext` is expected. */
export interface Runtime extends SystemContext {
  settings$: SettingsStore;
  overlays: OverlayStore;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called below a RuntimeContext provider');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useDatabase(): Database {
  return useRuntime().database;
}

export function useSettings(): SettingsStore {
  return useRuntime().settings$;
}

export function useOverlays(): OverlayStore {
  return useRuntime().overlays;
}
