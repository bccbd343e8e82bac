import type { PhotoPicker } from '@/types/services/PhotoPicker';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeHost } from './FakeHost';

export function createFakePhotoPicker(host: FakeHost, files: FakeFileSystem): PhotoPicker {
  return {
    async pickPhotos(directory) {
      const pickedFiles = await host.pickFiles({ accept: 'image/*', isMultiple: true });
      const photos = pickedFiles.map(({ name, bytes }, index) => ({
        name,
        async loadFile() {
          const path = `${directory}/${index}.jpg`;
          await files.moveFile(files.writeLibraryFile('photo', bytes), path);
          return path;
        },
      }));
      return { photos, isLocationWithheld: false };
    },
  };
}
