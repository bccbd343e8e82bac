import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativePurchaseStatus = 'purchased' | 'pending' | 'cancelled' | 'notOwned';

/**
 * The codegen spec of ios/Florula/Billing and the Android package app.florula.billing. `purchased`
 * means that the store's signature was verified. Methods reject with the code `offline` or
 * `unavailable`.
 */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>;
  purchaseProduct(productId: string): Promise<NativePurchaseStatus>;
  restorePurchase(productId: string): Promise<NativePurchaseStatus>;
  getPurchaseStatus(productId: string): Promise<NativePurchaseStatus>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeBilling = TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
