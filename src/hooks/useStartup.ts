import { useCallback, useEffect, useState } from 'react';
import { createOverlayStore, type OverlayStore } from '@/hooks/overlayStore';
import { showErrorBanner } from '@/hooks/showErrorBanner';
import type { Runtime } from '@/hooks/useRuntime';
import { createSettingsStore } from '@/settings/SettingsStore';
import { runStartupMaintenance, startSystems } from '@/systems/Startup';
import type { Services } from '@/types/Services';
import { formatCount } from '@/utils/formatText';
import { logError } from '@/utils/logError';

interface StartupState {
  runtime?: Runtime;
  failure?: { error: unknown };
}

function showRecoveryBanner(overlays: OverlayStore, pictureCount: number, detail: string) {
  if (pictureCount > 0) {
    const title = `${formatCount(pictureCount, 'picture')} recovered`;
    overlays.showBanner({ tone: 'warning', title, detail });
  }
}

async function createRuntime(services: Services): Promise<Runtime> {
  const overlays = createOverlayStore();
  const settings$ = await createSettingsStore(services.keyValueStorage, (error) =>
    showErrorBanner(overlays, error)
  );
  const { context, recoveredCaptureCount } = await startSystems(services);
  showRecoveryBanner(
    overlays,
    recoveredCaptureCount,
    'Florula closed while the camera was open. The picture was saved without a location.'
  );
  runStartupMaintenance(context)
    .then((pictureCount) => showRecoveryBanner(overlays, pictureCount, 'Look in Unassigned.'))
    .catch((error) => logError('runStartupMaintenance', error));
  return { ...context, settings$, overlays };
}

/**
 * Android mounts the app again, in the same process, when it recreates the activity. A second
 * startup would treat the first one's capture or import in progress as interrupted.
 */
const runtimesByServices = new WeakMap<Services, Promise<Runtime>>();

function getRuntime(services: Services): Promise<Runtime> {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}

/** Builds the `Runtime`. While it loads, neither `runtime` nor `failure` is set. */
export function useStartup(services: Services): StartupState & { retryStartup(): void } {
  const [state, setState] = useState<StartupState>({});

  const runStartup = useCallback(async () => {
    setState({});
    try {
      setState({ runtime: await getRuntime(services) });
    } catch (error) {
      runtimesByServices.delete(services);
      logError('createRuntime', error);
      setState({ failure: { error } });
    }
  }, [services]);

  useEffect(() => {
    runStartup();
  }, [runStartup]);

  return { ...state, retryStartup: runStartup };
}
