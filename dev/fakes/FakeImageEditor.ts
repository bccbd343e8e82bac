import type { ImageEditor } from '@/types/services/ImageEditor';
import { fitImageSize } from '@/utils/fitImageSize';
import type { FakeFileSystem } from './FakeFileSystem';
import type { ImageCodec } from './FakeHost';

export function createFakeImageEditor(codec: ImageCodec, files: FakeFileSystem): ImageEditor {
  return {
    getImageSize: async (path) => codec.getImageSize(files.readBytes(path)),
    async resizeImage(source, { maxEdgeLength, quality }) {
      const size = fitImageSize(source, maxEdgeLength);
      const bytes = await codec.encodeJpeg(files.readBytes(source.path), size, quality);
      return { ...size, path: files.writeLibraryFile('resized.jpg', bytes) };
    },
  };
}
