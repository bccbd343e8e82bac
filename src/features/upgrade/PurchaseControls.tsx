import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PurchaseButton } from '@/features/upgrade/PurchaseButton';
import { PURCHASE_NOTICES } from '@/features/upgrade/purchaseNotices';
import { usePurchaseControls } from '@/features/upgrade/usePurchaseControls';

export function PurchaseControls() {
  const { product, activeRequest, noticeKind, reloadProduct, startRequest } = usePurchaseControls();
  return (
    <BottomBar className="flex-col items-stretch border-t-0">
      {noticeKind && <Notice role="alert" {...PURCHASE_NOTICES[noticeKind]} />}
      <PurchaseButton
        product={product}
        activeRequest={activeRequest}
        onPurchase={() => startRequest('purchase')}
        onRetry={reloadProduct}
      />
      <Button
        label="Restore purchase"
        variant="text"
        isBusy={activeRequest === 'restore'}
        isDisabled={activeRequest === 'purchase'}
        onPress={() => startRequest('restore')}
      />
    </BottomBar>
  );
}
