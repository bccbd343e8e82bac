// TODO: implement.
import type { Billing } from '@/types/services/Billing';

export function createBillingAdapter(): Billing {
  return {
    getProduct() {
      throw new Error('Not implemented');
    },
  };
}
