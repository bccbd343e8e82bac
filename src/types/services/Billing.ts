export interface BillingFailure {
  status: 'offline' | 'unavailable';
}

/** `displayPrice` is formatted by the store, in the currency of the user's account. */
export type ProductResult = { status: 'available'; displayPrice: string } | BillingFailure;

/** `pending` awaits a parent's approval or a delayed payment. */
export type PurchaseResult =
  | { status: 'purchased'; productId: string }
  | { status: 'pending' | 'cancelled' | 'notOwned' }
  | BillingFailure;

export type PurchaseStatus = PurchaseResult['status'];

/** The store's one non-consumable product, which removes the list limit. */
export interface Billing {
  getProduct(): Promise<ProductResult>;
  purchase(): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store, so call it only in response to a tap. */
  restore(): Promise<PurchaseResult>;
  /** Reads the purchase that the store has delivered to this device. Never shows a prompt. */
  getCurrentPurchase(): Promise<PurchaseResult>;
  /**
   * Calls `listener` when the result of `getCurrentPurchase` may have changed. Returns the
   * unsubscribe function.
   */
  subscribeToChanges(listener: () => void): () => void;
}
