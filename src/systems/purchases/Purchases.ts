import type { Database } from '@/systems/database/Database';
import { getQuotaStatus } from '@/systems/purchases/Quota';
import type { SystemContext } from '@/systems/SystemContext';
import type { Services } from '@/types/Services';
import type { ProductResult, PurchaseStatus } from '@/types/services/Billing';

/** The id of the non-consumable product in both stores. */
export const UNLOCK_PRODUCT_ID = 'app.florula.unlimited_lists';

export type StoreRequest = 'purchase' | 'restore';

async function saveEntitlement(database: Database, productId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      'UPDATE entitlement SET unlocked = 1, productId = ?, verifiedAt = ?',
      [productId, Date.now()]
    )
  );
}

/** Reads the price. Any failure without a connection is reported as `offline`. */
export async function getUnlockProduct({ billing, network }: Services): Promise<ProductResult> {
  const product = await billing.getProduct();
  return product.status === 'unavailable' && !network.isOnline() ? { status: 'offline' } : product;
}

/** Buys or restores the unlock. Only the status `purchased` changes the entitlement. */
export async function requestUnlock(
  { database, services }: SystemContext,
  request: StoreRequest
): Promise<PurchaseStatus> {
  const result = await services.billing[request]();
  if (result.status === 'purchased') {
    await saveEntitlement(database, result.productId);
  }
  // Without a connection, a store answers from its cache or with an unspecific error.
  const isInconclusive = result.status === 'notOwned' || result.status === 'unavailable';
  return isInconclusive && !services.network.isOnline() ? 'offline' : result.status;
}

/**
 * Saves a purchase that completed outside `requestUnlock`, and returns true when that unlocked the
 * app. Never removes the unlock: an offline or signed-out store also reports no purchase.
 */
export async function syncEntitlement({ database, services }: SystemContext): Promise<boolean> {
  // Also runs when unlocked, because it retries an acknowledgement that Google Play did not get.
  const result = await services.billing.getCurrentPurchase();
  if (result.status !== 'purchased' || (await getQuotaStatus(database)).isUnlocked) {
    return false;
  }
  await saveEntitlement(database, result.productId);
  return true;
}
