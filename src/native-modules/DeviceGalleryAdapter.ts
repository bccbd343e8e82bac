// TODO: implement.
import type { DeviceGallery } from '@/types/services/DeviceGallery';

export function createDeviceGalleryAdapter(): DeviceGallery {
  return {
    savePhoto() {
      throw new Error('Not implemented');
    },
  };
}
