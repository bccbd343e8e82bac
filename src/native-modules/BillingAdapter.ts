import { z } from 'zod';
import { NativeBilling, type NativePurchaseStatus } from '@/native-modules/NativeBilling';
import { UNLOCK_PRODUCT_ID } from '@/systems/purchases/Purchases';
import type { Billing, BillingFailure, PurchaseResult } from '@/types/services/Billing';
import { logError } from '@/utils/logError';

const offlineErrorSchema = z.object({ code: z.literal('offline') });

function convertStoreError(error: unknown): BillingFailure {
  if (offlineErrorSchema.safeParse(error).success) {
    return { status: 'offline' };
  }
  // The store's message is the only trace of a misconfigured product or licence key.
  logError('Store request', error);
  return { status: 'unavailable' };
}

async function getPurchaseResult(request: Promise<NativePurchaseStatus>): Promise<PurchaseResult> {
  try {
    const status = await request;
    return status === 'purchased' ? { status, productId: UNLOCK_PRODUCT_ID } : { status };
  } catch (error) {
    return convertStoreError(error);
  }
}

export function createBillingAdapter(): Billing {
  return {
    async getProduct() {
      try {
        const displayPrice = await NativeBilling.getDisplayPrice(UNLOCK_PRODUCT_ID);
        return { status: 'available', displayPrice };
      } catch (error) {
        return convertStoreError(error);
      }
    },
    purchase: () => getPurchaseResult(NativeBilling.purchaseProduct(UNLOCK_PRODUCT_ID)),
    restore: () => getPurchaseResult(NativeBilling.restorePurchase(UNLOCK_PRODUCT_ID)),
    getCurrentPurchase: () => getPurchaseResult(NativeBilling.getPurchaseStatus(UNLOCK_PRODUCT_ID)),
    subscribeToChanges(listener) {
      const subscription = NativeBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
