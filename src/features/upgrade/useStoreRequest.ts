import { useObservable, useValue } from '@legendapp/state/react';
import { PURCHASE_NOTICES, type PurchaseNoticeKind } from '@/features/upgrade/purchaseNotices';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { requestUnlock, type StoreRequest } from '@/systems/purchases/Purchases';

const SLOW_REQUEST_THRESHOLD_MS = 4000;

/** Runs one purchase or restore at a time. Success is a banner, which outlasts the screen. */
export function useStoreRequest(showNotice: (kind: PurchaseNoticeKind) => void) {
  const runtime = useRuntime();
  const activeRequest$ = useObservable<StoreRequest | null>(null);

  const sendRequest = useAction(async (request: StoreRequest) => {
    activeRequest$.set(request);
    const slowTimeout = setTimeout(() => showNotice('slow'), SLOW_REQUEST_THRESHOLD_MS);
    try {
      const status = await requestUnlock(runtime, request);
      if (status === 'purchased') {
        runtime.overlays.showBanner(PURCHASE_NOTICES.purchased);
      } else {
        showNotice(status);
      }
    } finally {
      clearTimeout(slowTimeout);
      activeRequest$.set(null);
    }
  });

  return { activeRequest: useValue(activeRequest$), sendRequest };
}
