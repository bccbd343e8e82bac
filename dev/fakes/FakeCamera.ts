import type { Observable } from '@legendapp/state';
import type { Camera } from '@/types/services/Camera';
import type { DeviceState } from './DeviceState';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';

const PHOTO_FILE_NAME = 'camera.jpg';

export function createFakeCamera(
  host: FakeHost,
  files: FakeFileSystem,
  device$: Observable<DeviceState>
): Camera {
  return {
    async capturePhoto() {
      const outcome = device$.camera.peek();
      if (outcome !== 'granted' && outcome !== 'processDeath') {
        return { status: outcome };
      }
      const bytes = await host.takePhoto();
      const path = files.writeLibraryFile(PHOTO_FILE_NAME, bytes);
      if (outcome === 'processDeath') {
        return host.terminateProcess();
      }
      return {
        status: 'captured',
        photo: { path, ...(await host.imageCodec.getImageSize(bytes)) },
      };
    },

    async findUndeliveredPhoto(openedAt) {
      const cacheFiles = await files.listDirectory(files.cacheDirectory);
      const photo = cacheFiles.find(
        (file) => file.name.endsWith(PHOTO_FILE_NAME) && file.modifiedAt >= openedAt
      );
      return photo ? `${files.cacheDirectory}/${photo.name}` : null;
    },
  };
}
