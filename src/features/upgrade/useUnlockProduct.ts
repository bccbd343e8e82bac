import { useEffect, useState } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useRuntime';
import { useThrowInRender } from '@/hooks/useThrowInRender';
import { getUnlockProduct } from '@/systems/purchases/Purchases';
import type { ProductResult } from '@/types/services/Billing';

/** Loads the price, and again when the connection changes. `product` is undefined meanwhile. */
export function useUnlockProduct() {
  const services = useServices();
  const isOnline = useIsOnline();
  const throwInRender = useThrowInRender();
  const [product, setProduct] = useState<ProductResult>();
  const [retryCount, setRetryCount] = useState(0);

  // biome-ignore lint/correctness/useExhaustiveDependencies: isOnline and retryCount trigger a reload.
  useEffect(() => {
    let isCurrent = true;
    setProduct(undefined);
    getUnlockProduct(services).then((result) => {
      if (isCurrent) {
        setProduct(result);
      }
    }, throwInRender);
    return () => {
      isCurrent = false;
    };
  }, [services, isOnline, retryCount, throwInRender]);

  return { product, reloadProduct: () => setRetryCount(retryCount + 1) };
}
