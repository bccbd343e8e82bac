import { Button } from '@/components/Button';
import type { StoreRequest } from '@/systems/purchases/Purchases';
import type { ProductResult } from '@/types/services/Billing';

interface PurchaseButtonProps {
  /** Undefined while the price loads. */
  product: ProductResult | undefined;
  activeRequest: StoreRequest | null;
  onPurchase(): void;
  onRetry(): void;
}

export function PurchaseButton({
  product,
  activeRequest,
  onPurchase,
  onRetry,
}: PurchaseButtonProps) {
  const isDisabled = activeRequest === 'restore';
  if (activeRequest === 'purchase') {
    return <Button label="Waiting for the store…" isBusy onPress={onPurchase} />;
  }
  if (!product) {
    return <Button label="Getting the price…" isBusy onPress={onPurchase} />;
  }
  if (product.status !== 'available') {
    return <Button label="Try again" isDisabled={isDisabled} onPress={onRetry} />;
  }
  return (
    <Button
      label={`Unlock for ${product.displayPrice}`}
      isDisabled={isDisabled}
      onPress={onPurchase}
    />
  );
}
