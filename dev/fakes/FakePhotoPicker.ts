// TODO: implement.
import type { PhotoPicker } from '@/types/services/PhotoPicker';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';

export function createFakePhotoPicker(_host: FakeHost, _files: FakeFileSystem): PhotoPicker {
  return {
    pickPhotos() {
      throw new Error('Not implemented');
    },
  };
}
