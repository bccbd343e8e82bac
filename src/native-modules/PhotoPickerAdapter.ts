// TODO: implement.
import type { PhotoPicker } from '@/types/services/PhotoPicker';

export function createPhotoPickerAdapter(): PhotoPicker {
  return {
    pickPhotos() {
      throw new Error('Not implemented');
    },
  };
}
