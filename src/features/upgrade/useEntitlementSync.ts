import { useEffect } from 'react';
import { AppState } from 'react-native';
import { PURCHASE_NOTICES } from '@/features/upgrade/purchaseNotices';
import type { Runtime } from '@/hooks/useRuntime';
import { syncEntitlement } from '@/systems/purchases/Purchases';
import { logError } from '@/utils/logError';

async function applyCompletedPurchase(runtime: Runtime): Promise<void> {
  try {
    if (await syncEntitlement(runtime)) {
      runtime.overlays.showBanner(PURCHASE_NOTICES.purchased);
    }
  } catch (error) {
    // The store keeps the purchase, so the next launch or return to the foreground retries.
    logError('syncEntitlement', error);
  }
}

/** Looks for a completed purchase at launch, on return to the foreground and on a store update. */
export function useEntitlementSync(runtime: Runtime | undefined): void {
  useEffect(() => {
    if (!runtime) {
      return;
    }
    const unsubscribeFromStore = runtime.services.billing.subscribeToChanges(() =>
      applyCompletedPurchase(runtime)
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        applyCompletedPurchase(runtime);
      }
    });
    applyCompletedPurchase(runtime);
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [runtime]);
}
