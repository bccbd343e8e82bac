import {
  CENTRAL_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  type RecordType,
  type ZipEntry,
} from '@/systems/zip/ZipFormat';
import type { ByteRange } from '@/types/services/FileSystem';

/** Version 2.0, which introduced deflate. */
const FORMAT_VERSION = 20;
const UTF8_NAME_FLAG = 0x0800;
/** 1980-01-01, the format's first date. A real one could reveal when a picture was taken. */
const FIXED_DOS_DATE = 0x0021;

function createRecord({ signature, sizeBytes }: RecordType, name = '') {
  const nameBytes = new TextEncoder().encode(name);
  const bytes = new Uint8Array(sizeBytes + nameBytes.length);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, signature, true);
  bytes.set(nameBytes, sizeBytes);
  return { bytes, view, nameLength: nameBytes.length };
}

/** Both header types contain the same run of fields, which starts at `offset`. */
function createHeader(type: RecordType, offset: number, entry: ZipEntry) {
  const { bytes, view, nameLength } = createRecord(type, entry.name);
  view.setUint16(offset, FORMAT_VERSION, true);
  view.setUint16(offset + 2, UTF8_NAME_FLAG, true);
  view.setUint16(offset + 4, entry.compressionMethod, true);
  view.setUint16(offset + 8, FIXED_DOS_DATE, true);
  view.setInt32(offset + 10, entry.crc32, true);
  view.setUint32(offset + 14, entry.compressedSizeBytes, true);
  view.setUint32(offset + 18, entry.sizeBytes, true);
  view.setUint16(offset + 22, nameLength, true);
  return { bytes, view };
}

/** Encodes the header that precedes an entry's data. */
export function encodeLocalHeader(entry: ZipEntry): Uint8Array {
  return createHeader(LOCAL_HEADER, 4, entry).bytes;
}

/** Encodes an entry's record in the central directory. */
export function encodeCentralHeader(entry: ZipEntry): Uint8Array {
  const { bytes, view } = createHeader(CENTRAL_HEADER, 6, entry);
  view.setUint16(4, FORMAT_VERSION, true);
  view.setUint32(42, entry.localHeaderPosition, true);
  return bytes;
}

/** Encodes the last record of an archive, which locates its central directory. */
export function encodeEndRecord(entryCount: number, directoryRange: ByteRange): Uint8Array {
  const { bytes, view } = createRecord(END_RECORD);
  view.setUint16(8, entryCount, true);
  view.setUint16(10, entryCount, true);
  view.setUint32(12, directoryRange.length, true);
  view.setUint32(16, directoryRange.position, true);
  return bytes;
}
