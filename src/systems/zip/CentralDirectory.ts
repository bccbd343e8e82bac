import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import {
  type ArchiveFile,
  assertRangeInBounds,
  getRangeView,
  getRecordView,
  readArchiveRange,
  readRecord,
} from '@/systems/zip/ArchiveFile';
import {
  assertWithinLimit,
  DamagedArchiveError,
  UnsupportedArchiveError,
} from '@/systems/zip/ZipErrors';
import {
  CENTRAL_HEADER,
  END_RECORD,
  ZIP64_END_LOCATOR,
  ZIP64_END_RECORD,
  type ZipEntry,
} from '@/systems/zip/ZipFormat';
import type { ByteRange } from '@/types/services/FileSystem';

const MAX_COMMENT_SIZE_BYTES = 0xffff;
/** Allows 256 bytes for each entry of a full archive. */
const MAX_DIRECTORY_SIZE_BYTES = 16 * 1024 * 1024;
const ENCRYPTED_FLAG = 0x0001;
/** In a 32-bit field, defers to a Zip64 field. Streaming writers use it at any archive size. */
const ZIP64_SENTINEL = 0xffffffff;
const ZIP64_EXTRA_FIELD_ID = 0x0001;
const EXTRA_FIELD_HEADER_SIZE_BYTES = 4;

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Searches backwards, since a comment of any length can follow the end record. */
async function findEndRecord(archive: ArchiveFile) {
  const length = Math.min(archive.sizeBytes, END_RECORD.sizeBytes + MAX_COMMENT_SIZE_BYTES);
  const tailPosition = archive.sizeBytes - length;
  const tail = await readArchiveRange(archive, { position: tailPosition, length });
  const view = new DataView(tail.buffer);
  const lastOffset = length - END_RECORD.sizeBytes;
  for (let offset = lastOffset; offset >= 0; offset -= 1) {
    const hasSignature = view.getUint32(offset, true) === END_RECORD.signature;
    const commentLength = view.getUint16(offset + 20, true);
    if (hasSignature && commentLength <= lastOffset - offset) {
      return { record: getRecordView(tail, offset, END_RECORD), position: tailPosition + offset };
    }
  }
  throw new DamagedArchiveError('The end of central directory record is missing');
}

async function findDirectoryRange(archive: ArchiveFile): Promise<ByteRange> {
  const { record, position } = await findEndRecord(archive);
  const diskIndex = record.getUint16(4, true);
  const range = { length: record.getUint32(12, true), position: record.getUint32(16, true) };
  if (range.length === ZIP64_SENTINEL || range.position === ZIP64_SENTINEL) {
    const locatorPosition = position - ZIP64_END_LOCATOR.sizeBytes;
    const locator = await readRecord(archive, locatorPosition, ZIP64_END_LOCATOR);
    const zip64Record = await readRecord(archive, getUint64(locator, 8), ZIP64_END_RECORD);
    return { length: getUint64(zip64Record, 40), position: getUint64(zip64Record, 48) };
  }
  if (diskIndex !== 0) {
    throw new UnsupportedArchiveError(`diskIndex must be 0, got ${diskIndex}`);
  }
  return range;
}

function findExtraField(extraFields: Uint8Array, fieldId: number): Uint8Array {
  let position = 0;
  while (position < extraFields.length) {
    const header = getRangeView(extraFields, { position, length: EXTRA_FIELD_HEADER_SIZE_BYTES });
    const dataPosition = position + EXTRA_FIELD_HEADER_SIZE_BYTES;
    position = dataPosition + header.getUint16(2, true);
    if (header.getUint16(0, true) === fieldId) {
      return extraFields.subarray(dataPosition, position);
    }
  }
  throw new DamagedArchiveError(`Extra field ${fieldId} is missing`);
}

function decodeEntry(header: DataView, name: string, extraFields: Uint8Array): ZipEntry {
  let zip64ValueCount = 0;

  function getExtensibleField(offset: number): number {
    const value = header.getUint32(offset, true);
    if (value !== ZIP64_SENTINEL) {
      return value;
    }
    const range = { position: zip64ValueCount * 8, length: 8 };
    zip64ValueCount += 1;
    return getUint64(getRangeView(findExtraField(extraFields, ZIP64_EXTRA_FIELD_ID), range), 0);
  }

  return {
    name,
    isEncrypted: (header.getUint16(8, true) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: header.getUint16(10, true),
    crc32: header.getInt32(16, true),
    // The Zip64 field lists only the deferred values, in this order.
    sizeBytes: getExtensibleField(24),
    compressedSizeBytes: getExtensibleField(20),
    localHeaderPosition: getExtensibleField(42),
  };
}

/**
 * Lists every record of the central directory. Local headers are no substitute: their sizes are 0
 * in archives that use data descriptors.
 */
export async function readCentralDirectory(archive: ArchiveFile): Promise<ZipEntry[]> {
  const range = await findDirectoryRange(archive);
  assertRangeInBounds(range, archive.sizeBytes);
  assertWithinLimit('The central directory size', range.length, MAX_DIRECTORY_SIZE_BYTES);
  const directory = await readArchiveRange(archive, range);
  const entries: ZipEntry[] = [];
  let position = 0;
  while (position < directory.length) {
    const header = getRecordView(directory, position, CENTRAL_HEADER);
    const namePosition = position + CENTRAL_HEADER.sizeBytes;
    const extraPosition = namePosition + header.getUint16(28, true);
    const commentPosition = extraPosition + header.getUint16(30, true);
    // macOS writes UTF-8 names without setting the flag that declares them.
    const name = utf8toStringLoose(directory.subarray(namePosition, extraPosition));
    entries.push(decodeEntry(header, name, directory.subarray(extraPosition, commentPosition)));
    position = commentPosition + header.getUint16(32, true);
  }
  return entries;
}
