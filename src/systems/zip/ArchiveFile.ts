import { readFileBytes } from '@/systems/storage/FileBytes';
import { splitByteRange } from '@/systems/zip/ZipChunks';
import { DamagedArchiveError } from '@/systems/zip/ZipErrors';
import type { RecordType } from '@/systems/zip/ZipFormat';
import type { ByteRange, FileSystem } from '@/types/services/FileSystem';

/** An archive on disk. Positions come from its own records, so every access is bounds-checked. */
export interface ArchiveFile {
  files: FileSystem;
  path: string;
  sizeBytes: number;
}

/** Throws `DamagedArchiveError` unless `range` lies within the first `sizeBytes` bytes. */
export function assertRangeInBounds({ position, length }: ByteRange, sizeBytes: number): void {
  if (position < 0 || position + length > sizeBytes) {
    throw new DamagedArchiveError(`Range ${position}+${length} is outside [0, ${sizeBytes}]`);
  }
}

/** Reads `range` of the archive in chunks. */
export async function readArchiveRange(archive: ArchiveFile, range: ByteRange) {
  assertRangeInBounds(range, archive.sizeBytes);
  const bytes = new Uint8Array(range.length);
  for (const chunkRange of splitByteRange(range)) {
    const chunk = await readFileBytes(archive.files, archive.path, chunkRange);
    bytes.set(chunk, chunkRange.position - range.position);
  }
  return bytes;
}

/** Returns a view of `range` within `bytes`. */
export function getRangeView(bytes: Uint8Array, range: ByteRange): DataView {
  assertRangeInBounds(range, bytes.length);
  return new DataView(bytes.buffer, bytes.byteOffset + range.position, range.length);
}

/** Returns the fixed fields of the record at `position`, after checking its signature. */
export function getRecordView(bytes: Uint8Array, position: number, type: RecordType): DataView {
  const view = getRangeView(bytes, { position, length: type.sizeBytes });
  if (view.getUint32(0, true) !== type.signature) {
    throw new DamagedArchiveError(`Expected signature 0x${type.signature.toString(16)}`);
  }
  return view;
}

/** Reads the fixed fields of the record at `position` in the archive. */
export async function readRecord(archive: ArchiveFile, position: number, type: RecordType) {
  const bytes = await readArchiveRange(archive, { position, length: type.sizeBytes });
  return getRecordView(bytes, 0, type);
}
