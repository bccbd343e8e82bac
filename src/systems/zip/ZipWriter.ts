import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { buf as updateCrc32 } from 'crc-32';
import { deflateBytes } from '@/systems/zip/Deflate';
import { splitByteRange } from '@/systems/zip/ZipChunks';
import { assertWithinLimit } from '@/systems/zip/ZipErrors';
import { DEFLATED_METHOD, STORED_METHOD, type ZipEntry } from '@/systems/zip/ZipFormat';
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_ARCHIVE_SIZE_BYTES } from '@/systems/zip/ZipLimits';
import {
  encodeCentralHeader,
  encodeEndRecord,
  encodeLocalHeader,
} from '@/systems/zip/ZipRecordEncoding';
import type { FileSystem } from '@/types/services/FileSystem';
import { concatenateBytes } from '@/utils/concatenateBytes';

/**
 * Appends each entry to the archive at once, so only one entry's data is in memory. Await each
 * call before the next. A call that would exceed a limit throws `ArchiveTooLargeError`.
 */
export interface ZipWriter {
  /** Adds `text` as UTF-8, deflated. */
  addText(name: string, text: string): Promise<void>;
  /** Adds `bytes` uncompressed, which suits pictures. */
  addBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Adds the file at `sourcePath` uncompressed. */
  addFile(name: string, sourcePath: string): Promise<void>;
  /** Writes the central directory, without which the archive is unreadable. */
  finishArchive(): Promise<void>;
}

type EntryDescription = Omit<ZipEntry, 'isEncrypted' | 'localHeaderPosition'>;

function describeStoredEntry(name: string, sizeBytes: number, crc32: number): EntryDescription {
  return {
    name,
    sizeBytes,
    crc32,
    compressedSizeBytes: sizeBytes,
    compressionMethod: STORED_METHOD,
  };
}

/** Keeps the chunks as base64, so that they are appended without being encoded again. */
async function readSourceFile(files: FileSystem, path: string) {
  const { sizeBytes } = await files.getFileStats(path);
  const base64Chunks: string[] = [];
  let crc32 = 0;
  for (const range of splitByteRange({ position: 0, length: sizeBytes })) {
    const base64 = await files.readBase64(path, range);
    crc32 = updateCrc32(fromBase64(base64), crc32);
    base64Chunks.push(base64);
  }
  return { sizeBytes, crc32, base64Chunks };
}

/** Creates or replaces the archive at `path`. After a failure, the caller deletes the file. */
export async function createZipWriter(files: FileSystem, path: string): Promise<ZipWriter> {
  const entries: ZipEntry[] = [];
  let archiveSizeBytes = 0;

  function reserveBytes(sizeBytes: number) {
    archiveSizeBytes += sizeBytes;
    assertWithinLimit('The archive size', archiveSizeBytes, MAX_ARCHIVE_SIZE_BYTES);
  }

  async function appendBytes(bytes: Uint8Array) {
    reserveBytes(bytes.length);
    for (const { position, length } of splitByteRange({ position: 0, length: bytes.length })) {
      await files.appendBase64(path, toBase64(bytes.subarray(position, position + length)));
    }
  }

  // The header carries the CRC, as Java's ZipInputStream rejects stored data with a descriptor.
  function appendHeader(description: EntryDescription) {
    const entry = { ...description, isEncrypted: false, localHeaderPosition: archiveSizeBytes };
    entries.push(entry);
    assertWithinLimit('The entry count', entries.length, MAX_ARCHIVE_ENTRY_COUNT);
    return appendBytes(encodeLocalHeader(entry));
  }

  await files.writeBase64(path, '');
  return {
    async addText(name, text) {
      const bytes = new TextEncoder().encode(text);
      const deflatedBytes = await deflateBytes(bytes);
      await appendHeader({
        name,
        sizeBytes: bytes.length,
        crc32: updateCrc32(bytes),
        compressedSizeBytes: deflatedBytes.length,
        compressionMethod: DEFLATED_METHOD,
      });
      await appendBytes(deflatedBytes);
    },
    async addBytes(name, bytes) {
      await appendHeader(describeStoredEntry(name, bytes.length, updateCrc32(bytes)));
      await appendBytes(bytes);
    },
    async addFile(name, sourcePath) {
      const { sizeBytes, crc32, base64Chunks } = await readSourceFile(files, sourcePath);
      await appendHeader(describeStoredEntry(name, sizeBytes, crc32));
      reserveBytes(sizeBytes);
      for (const base64 of base64Chunks) {
        await files.appendBase64(path, base64);
      }
    },
    async finishArchive() {
      const directory = concatenateBytes(entries.map(encodeCentralHeader));
      const directoryRange = { position: archiveSizeBytes, length: directory.length };
      await appendBytes(directory);
      await appendBytes(encodeEndRecord(entries.length, directoryRange));
    },
  };
}
