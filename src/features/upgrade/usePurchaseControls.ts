import { useObservable, useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import type { PurchaseNoticeKind } from '@/features/upgrade/purchaseNotices';
import { useStoreRequest } from '@/features/upgrade/useStoreRequest';
import { useUnlockProduct } from '@/features/upgrade/useUnlockProduct';
import type { StoreRequest } from '@/systems/purchases/Purchases';

/** The state of Upgrade's buttons. `noticeKind` describes the store's most recent answer. */
export function usePurchaseControls() {
  const noticeKind$ = useObservable<PurchaseNoticeKind | null>(null);
  const noticeKind = useValue(noticeKind$);
  const { product, reloadProduct } = useUnlockProduct();
  const { activeRequest, sendRequest } = useStoreRequest((kind) => noticeKind$.set(kind));

  useEffect(() => {
    noticeKind$.set(!product || product.status === 'available' ? null : product.status);
  }, [product, noticeKind$]);

  function startRequest(request: StoreRequest) {
    noticeKind$.set(null);
    sendRequest(request);
  }

  return {
    product,
    activeRequest,
    noticeKind: noticeKind === 'slow' && activeRequest === null ? null : noticeKind,
    reloadProduct,
    startRequest,
  };
}
