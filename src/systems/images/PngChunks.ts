import { hasSignature, readBytes, readUnsigned } from '@/systems/images/ImageBytes';
import type { ByteRange } from '@/types/services/FileSystem';

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** The length and type that precede a chunk's data. */
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_CRC_LENGTH = 4;

export function isPng(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 0, PNG_SIGNATURE);
}

/** Returns the range of the eXIf chunk's data, which may follow the image data, or null. */
export function findPngExifRange(png: Uint8Array): ByteRange | null {
  let position = PNG_SIGNATURE.length;
  while (true) {
    const header = readBytes(png, position, CHUNK_HEADER_LENGTH);
    const length = readUnsigned(header, 0, 4);
    if (hasSignature(header, 4, 'eXIf')) {
      return { position: position + CHUNK_HEADER_LENGTH, length };
    }
    if (hasSignature(header, 4, 'IEND')) {
      return null;
    }
    position += CHUNK_HEADER_LENGTH + length + CHUNK_CRC_LENGTH;
  }
}
