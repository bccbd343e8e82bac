// TODO: implement.

import type { Observable } from '@legendapp/state';
import type { DeviceGallery } from '@/types/services/DeviceGallery';
import type { DeviceState } from './DeviceState';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';

export function createFakeDeviceGallery(
  _host: FakeHost,
  _files: FakeFileSystem,
  _device$: Observable<DeviceState>
): DeviceGallery {
  return {
    savePhoto() {
      throw new Error('Not implemented');
    },
  };
}
