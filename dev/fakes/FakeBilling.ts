// TODO: implement.

import type { Observable } from '@legendapp/state';
import type { Billing } from '@/types/services/Billing';
import type { DeviceState } from './DeviceState';
import type { FakeHost } from './FakeHost';

export function createFakeBilling(_host: FakeHost, _device$: Observable<DeviceState>): Billing {
  return {
    getProduct() {
      throw new Error('Not implemented');
    },
  };
}
