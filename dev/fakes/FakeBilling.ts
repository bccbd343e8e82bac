import type { Observable } from '@legendapp/state';
import { UNLOCK_PRODUCT_ID } from '@/systems/purchases/Purchases';
import type { Billing, BillingFailure, PurchaseResult } from '@/types/services/Billing';
import type { DeviceState } from './DeviceState';
import type { FakeHost } from './FakeHost';

const OWNED_PRODUCT_KEY = 'fakeBilling.ownedProductId';
const SLOW_PRODUCT_DELAY_MS = 2000;
const SLOW_PURCHASE_DELAY_MS = 8000;
const PURCHASED_RESULT: PurchaseResult = { status: 'purchased', productId: UNLOCK_PRODUCT_ID };

/**
 * A store whose outcomes follow `device$.purchase` and `device$.network`. With `owned`, only
 * `restore` finds the purchase. With `approved`, it has completed outside the app.
 */
export function createFakeBilling(
  { keyValueStorage }: Pick<FakeHost, 'keyValueStorage'>,
  device$: Observable<DeviceState>
): Billing {
  /** Returns null when the store is reachable. */
  async function connectToStore(slowDelayMs: number): Promise<BillingFailure | null> {
    if (device$.network.peek() === 'offline') {
      return { status: 'offline' };
    }
    if (device$.purchase.peek() === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, slowDelayMs));
    }
    return device$.purchase.peek() === 'unavailable' ? { status: 'unavailable' } : null;
  }

  async function completePayment(): Promise<PurchaseResult> {
    const outcome = device$.purchase.peek();
    if (outcome === 'cancelled' || outcome === 'pending') {
      return { status: outcome };
    }
    await keyValueStorage.setItem(OWNED_PRODUCT_KEY, UNLOCK_PRODUCT_ID);
    return PURCHASED_RESULT;
  }

  async function getCurrentPurchase(): Promise<PurchaseResult> {
    const isPaid = (await keyValueStorage.getItem(OWNED_PRODUCT_KEY)) !== null;
    const isApproved = device$.purchase.peek() === 'approved';
    return isPaid || isApproved ? PURCHASED_RESULT : { status: 'notOwned' };
  }

  async function getAccountPurchase(): Promise<PurchaseResult> {
    return device$.purchase.peek() === 'owned' ? PURCHASED_RESULT : getCurrentPurchase();
  }

  return {
    async getProduct() {
      const failure = await connectToStore(SLOW_PRODUCT_DELAY_MS);
      return failure ?? { status: 'available', displayPrice: '$4.99' };
    },
    purchase: async () => (await connectToStore(SLOW_PURCHASE_DELAY_MS)) ?? completePayment(),
    restore: async () => (await connectToStore(SLOW_PURCHASE_DELAY_MS)) ?? getAccountPurchase(),
    getCurrentPurchase,
    subscribeToChanges: (listener) => device$.purchase.onChange(listener),
  };
}
