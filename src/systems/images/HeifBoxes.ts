// HEIC, HEIF and AVIF files are trees of boxes (ISO/IEC 14496-12). EXIF is an item of the `meta`
// box: `iinf` gives its id, and `iloc` its range in the file.
import { hasSignature, readBytes, readUnsigned } from '@/systems/images/ImageBytes';
import { MalformedImageError } from '@/systems/images/ImageErrors';
import type { ByteRange } from '@/types/services/FileSystem';

/** The version and flags at the start of a full box's payload. */
const FULL_BOX_FIELDS_LENGTH = 4;
const FILE_OFFSET_CONSTRUCTION_METHOD = 0;

interface Box {
  type: string;
  /** In bytes, with the header. */
  size: number;
  payload: Uint8Array;
}

export function isHeif(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 4, 'ftyp');
}

/** Returns the range of the EXIF item, or null. `heif` need only reach the end of `meta`. */
export function findHeifExifRange(heif: Uint8Array): ByteRange | null {
  const boxes = listBoxes(findMetaBox(heif).payload, FULL_BOX_FIELDS_LENGTH);
  const itemInfoBox = boxes.find(({ type }) => type === 'iinf');
  const itemLocationBox = boxes.find(({ type }) => type === 'iloc');
  if (!itemInfoBox || !itemLocationBox) {
    return null;
  }
  const itemId = findExifItemId(itemInfoBox);
  return itemId === null ? null : findItemRange(itemLocationBox, itemId);
}

function readBox(bytes: Uint8Array, position: number): Box {
  const compactSize = readUnsigned(bytes, position, 4);
  const type = String.fromCharCode(...readBytes(bytes, position + 4, 4));
  // A size of 1 means that a 64-bit size follows the type.
  const headerLength = compactSize === 1 ? 16 : 8;
  const size = compactSize === 1 ? readUnsigned(bytes, position + 8, 8) : compactSize;
  if (size < headerLength) {
    throw new MalformedImageError(`Box size must be at least ${headerLength}, got ${size}`);
  }
  return { type, size, payload: readBytes(bytes, position + headerLength, size - headerLength) };
}

function findMetaBox(heif: Uint8Array): Box {
  let position = 0;
  let box = readBox(heif, position);
  while (box.type !== 'meta') {
    position += box.size;
    box = readBox(heif, position);
  }
  return box;
}

function listBoxes(payload: Uint8Array, startPosition: number): Box[] {
  const boxes: Box[] = [];
  let position = startPosition;
  while (position < payload.length) {
    const box = readBox(payload, position);
    boxes.push(box);
    position += box.size;
  }
  return boxes;
}

function findExifItemId({ payload }: Box): number | null {
  const entryCountLength = payload[0] === 0 ? 2 : 4;
  for (const entry of listBoxes(payload, FULL_BOX_FIELDS_LENGTH + entryCountLength)) {
    const itemIdLength = entry.payload[0] === 3 ? 4 : 2;
    // A 16-bit protection index lies between the item's id and its type.
    if (hasSignature(entry.payload, FULL_BOX_FIELDS_LENGTH + itemIdLength + 2, 'Exif')) {
      return readUnsigned(entry.payload, FULL_BOX_FIELDS_LENGTH, itemIdLength);
    }
  }
  return null;
}

/** The byte lengths of the fields of `iloc`, which depend on its version and its first two bytes. */
function readFieldLengths(payload: Uint8Array) {
  const version = readUnsigned(payload, 0, 1);
  const nibbles = readUnsigned(payload, FULL_BOX_FIELDS_LENGTH, 2);
  return {
    itemId: version < 2 ? 2 : 4,
    constructionMethod: version === 0 ? 0 : 2,
    dataReferenceIndex: 2,
    baseOffset: (nibbles >> 4) & 0xf,
    extentCount: 2,
    extentIndex: version === 0 ? 0 : nibbles & 0xf,
    extentOffset: nibbles >> 12,
    extentLength: (nibbles >> 8) & 0xf,
  };
}

/** Returns the item's first extent. Cameras write EXIF as one extent at a file offset. */
function findItemRange({ payload }: Box, expectedItemId: number): ByteRange | null {
  const lengths = readFieldLengths(payload);
  let position = FULL_BOX_FIELDS_LENGTH + 2;

  function readField(length: number): number {
    const value = readUnsigned(payload, position, length);
    position += length;
    return value;
  }

  const itemCount = readField(lengths.itemId);
  for (let index = 0; index < itemCount; index += 1) {
    const itemId = readField(lengths.itemId);
    const constructionMethod = readField(lengths.constructionMethod);
    position += lengths.dataReferenceIndex;
    const baseOffset = readField(lengths.baseOffset);
    const extentCount = readField(lengths.extentCount);
    if (itemId === expectedItemId && constructionMethod === FILE_OFFSET_CONSTRUCTION_METHOD) {
      position += lengths.extentIndex;
      const extentOffset = readField(lengths.extentOffset);
      return { position: baseOffset + extentOffset, length: readField(lengths.extentLength) };
    }
    position += extentCount * (lengths.extentIndex + lengths.extentOffset + lengths.extentLength);
  }
  return null;
}
