import { fromBase64 } from '@exodus/bytes/base64.js';
import { buf as updateCrc32 } from 'crc-32';
import { readFileBytes, writeFileBytes } from '@/systems/storage/FileBytes';
import {
  type ArchiveFile,
  assertRangeInBounds,
  getRangeView,
  readArchiveRange,
  readRecord,
} from '@/systems/zip/ArchiveFile';
import { readCentralDirectory } from '@/systems/zip/CentralDirectory';
import { inflateBytes } from '@/systems/zip/Deflate';
import { splitByteRange } from '@/systems/zip/ZipChunks';
import { normalizeEntries } from '@/systems/zip/ZipEntryNames';
import {
  assertWithinLimit,
  DamagedArchiveError,
  EncryptedArchiveError,
  UnsupportedArchiveError,
} from '@/systems/zip/ZipErrors';
import {
  DEFLATED_METHOD,
  END_RECORD,
  LOCAL_HEADER,
  STORED_METHOD,
  type ZipEntry,
} from '@/systems/zip/ZipFormat';
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_ARCHIVE_SIZE_BYTES } from '@/systems/zip/ZipLimits';
import type { ByteRange, FileSystem } from '@/types/services/FileSystem';

const SIGNATURE_SIZE_BYTES = 4;

/**
 * Reading verifies an entry's size and CRC. It throws `ArchiveTooLargeError` when the declared or
 * the actual size exceeds `maxSizeBytes`.
 */
export interface ZipReader {
  /** The files, without system metadata, named relative to the directory that contains them all. */
  entries: ZipEntry[];
  findEntry(name: string): ZipEntry | undefined;
  readEntry(entry: ZipEntry, maxSizeBytes: number): Promise<Uint8Array>;
  /** Creates or replaces `targetPath`. After a failure, the caller deletes the file. */
  extractEntry(entry: ZipEntry, targetPath: string, maxSizeBytes: number): Promise<void>;
}

function assertEntryReadable(entry: ZipEntry, maxSizeBytes: number) {
  const { name, sizeBytes, compressedSizeBytes, compressionMethod } = entry;
  if (entry.isEncrypted) {
    throw new EncryptedArchiveError(name);
  }
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATED_METHOD) {
    throw new UnsupportedArchiveError(`Entry ${name} has compressionMethod ${compressionMethod}`);
  }
  assertWithinLimit(`The size of entry ${name}`, sizeBytes, maxSizeBytes);
  // Deflate expands data by far less than this, which bounds the memory for the compressed data.
  if (compressedSizeBytes > 2 * maxSizeBytes + 1024) {
    throw new DamagedArchiveError(`Entry ${name} has compressedSizeBytes ${compressedSizeBytes}`);
  }
}

function assertEntryIntact(entry: ZipEntry, sizeBytes: number, crc32: number) {
  if (sizeBytes !== entry.sizeBytes || crc32 !== entry.crc32) {
    throw new DamagedArchiveError(`Entry ${entry.name} does not match its declared size and CRC`);
  }
}

async function findDataRange(archive: ArchiveFile, entry: ZipEntry): Promise<ByteRange> {
  const header = await readRecord(archive, entry.localHeaderPosition, LOCAL_HEADER);
  const nameLength = header.getUint16(26, true);
  const extraFieldsLength = header.getUint16(28, true);
  const range = {
    position: entry.localHeaderPosition + LOCAL_HEADER.sizeBytes + nameLength + extraFieldsLength,
    length: entry.compressedSizeBytes,
  };
  assertRangeInBounds(range, archive.sizeBytes);
  return range;
}

async function readEntry(archive: ArchiveFile, entry: ZipEntry, maxSizeBytes: number) {
  assertEntryReadable(entry, maxSizeBytes);
  const data = await readArchiveRange(archive, await findDataRange(archive, entry));
  const isStored = entry.compressionMethod === STORED_METHOD;
  const bytes = isStored ? data : await inflateBytes(data, maxSizeBytes);
  assertEntryIntact(entry, bytes.length, updateCrc32(bytes));
  return bytes;
}

/** Passes each base64 chunk on as it was read, which saves encoding it again. */
async function copyStoredEntry(archive: ArchiveFile, entry: ZipEntry, targetPath: string) {
  const { files } = archive;
  const dataRange = await findDataRange(archive, entry);
  let crc32 = 0;
  await files.writeBase64(targetPath, '');
  for (const range of splitByteRange(dataRange)) {
    const base64 = await files.readBase64(archive.path, range);
    crc32 = updateCrc32(fromBase64(base64), crc32);
    await files.appendBase64(targetPath, base64);
  }
  assertEntryIntact(entry, dataRange.length, crc32);
}

/** True when the file starts as a zip does, even if the rest of it is damaged. */
export async function hasZipSignature(files: FileSystem, path: string): Promise<boolean> {
  const { sizeBytes } = await files.getFileStats(path);
  if (sizeBytes < SIGNATURE_SIZE_BYTES) {
    return false;
  }
  const range = { position: 0, length: SIGNATURE_SIZE_BYTES };
  const signature = getRangeView(await readFileBytes(files, path, range), range).getUint32(0, true);
  return signature === LOCAL_HEADER.signature || signature === END_RECORD.signature;
}

/** Reads the directory of the archive at `path`. The reader holds no handle and needs no closing. */
export async function openZipReader(files: FileSystem, path: string): Promise<ZipReader> {
  const { sizeBytes } = await files.getFileStats(path);
  assertWithinLimit('The archive size', sizeBytes, MAX_ARCHIVE_SIZE_BYTES);
  const archive = { files, path, sizeBytes };
  const entries = normalizeEntries(await readCentralDirectory(archive));
  assertWithinLimit('The entry count', entries.length, MAX_ARCHIVE_ENTRY_COUNT);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  return {
    entries,
    findEntry: (name) => entriesByName.get(name),
    readEntry: (entry, maxSizeBytes) => readEntry(archive, entry, maxSizeBytes),
    async extractEntry(entry, targetPath, maxSizeBytes) {
      if (entry.compressionMethod === STORED_METHOD) {
        assertEntryReadable(entry, maxSizeBytes);
        await copyStoredEntry(archive, entry, targetPath);
      } else {
        await writeFileBytes(files, targetPath, await readEntry(archive, entry, maxSizeBytes));
      }
    },
  };
}
