import { Buffer } from 'buffer';
import { createGpsDirectory, encodeExifSegment } from '@/systems/images/ExifWriter';
import { START_OF_IMAGE } from '@/systems/images/JpegSegments';
import { readPhotoFileMetadata } from '@/systems/images/PhotoFiles';
import type { Coordinates } from '@/types/Models';
import type { ImageEditor } from '@/types/services/ImageEditor';
import { fitImageSize } from '@/utils/fitImageSize';
import { getCoordinates } from '@/utils/getCoordinates';
import type { FakeFileSystem } from './FakeFileSystem';
import type { ImageCodec } from './FakeHost';

function insertGpsExif(jpeg: Uint8Array, coordinates: Coordinates): Uint8Array {
  const exifSegment = encodeExifSegment([createGpsDirectory(coordinates, null)]);
  return Buffer.concat([START_OF_IMAGE, exifSegment, jpeg.subarray(START_OF_IMAGE.length)]);
}

/** As on Android, a resized copy keeps the GPS of its source. */
export function createFakeImageEditor(codec: ImageCodec, files: FakeFileSystem): ImageEditor {
  return {
    getImageSize: async (path) => codec.getImageSize(files.readBytes(path)),
    async resizeImage(source, { maxEdgeLength, quality }) {
      const size = fitImageSize(source, maxEdgeLength);
      const jpeg = await codec.encodeJpeg(files.readBytes(source.path), size, quality);
      const coordinates = getCoordinates(await readPhotoFileMetadata(files, source.path));
      const bytes = coordinates ? insertGpsExif(jpeg, coordinates) : jpeg;
      return { ...size, path: files.writeLibraryFile('resized.jpg', bytes) };
    },
  };
}
