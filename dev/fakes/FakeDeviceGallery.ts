import type { Observable } from '@legendapp/state';
import type { DeviceGallery } from '@/types/services/DeviceGallery';
import { getFileName } from '@/utils/getFileName';
import type { DeviceState } from './DeviceState';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';

export function createFakeDeviceGallery(
  host: FakeHost,
  files: FakeFileSystem,
  device$: Observable<DeviceState>
): DeviceGallery {
  return {
    async savePhoto(path) {
      if (device$.gallery.peek() === 'denied') {
        return 'denied';
      }
      if (device$.disk.peek() === 'full') {
        throw new Error(`E_UNABLE_TO_SAVE: could not save ${path}`);
      }
      host.saveToGallery({ name: getFileName(path), bytes: files.readBytes(path) });
      return 'saved';
    },
  };
}
