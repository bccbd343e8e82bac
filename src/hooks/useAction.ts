import { useRef } from 'react';
import { showErrorBanner } from '@/hooks/showErrorBanner';
import { useOverlays } from '@/hooks/useRuntime';

/**
 * Wraps an asynchronous event handler. Calls are ignored while it runs, so a double tap acts once,
 * and a failure is shown in a banner.
 */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>
): (...parameters: Parameters) => Promise<void> {
  const overlays = useOverlays();
  const isRunning = useRef(false);

  return async (...parameters) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await action(...parameters);
    } catch (error) {
      showErrorBanner(overlays, error);
    } finally {
      isRunning.current = false;
    }
  };
}
