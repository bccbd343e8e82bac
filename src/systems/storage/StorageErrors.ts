import type { FileSystem } from '@/types/services/FileSystem';

/** Less free space than this cannot hold one large picture with its thumbnail. */
const LOW_SPACE_BYTES = 32 * 1024 * 1024;
const DISK_FULL_PATTERN = /ENOSPC|No space left|database or disk is full/;

export class NotEnoughSpaceError extends Error {
  constructor(freeSpaceBytes: number, writeError: unknown) {
    super(`Write failed with freeSpaceBytes = ${freeSpaceBytes}: ${writeError}`);
  }
}

/** Another app's file could not be copied: its provider is offline, or access has expired. */
export class UnreadableFileError extends Error {
  constructor(readError: unknown) {
    super(`Copying the external file failed: ${readError}`);
  }
}

/** True for `NotEnoughSpaceError` and for the disk-full errors of SQLite and Android. */
export function isNotEnoughSpaceError(error: unknown): boolean {
  return error instanceof NotEnoughSpaceError || DISK_FULL_PATTERN.test(String(error));
}

/**
 * Runs `operation` and reports its failure as `NotEnoughSpaceError` when the disk is nearly full.
 * iOS and the image libraries report a full disk with unrelated error codes.
 */
export async function detectFullDisk<Result>(
  files: FileSystem,
  operation: () => Promise<Result>
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const freeSpaceBytes = await files.getFreeSpaceBytes();
    throw freeSpaceBytes < LOW_SPACE_BYTES ? new NotEnoughSpaceError(freeSpaceBytes, error) : error;
  }
}

/** Throws `NotEnoughSpaceError` before a write of `requiredBytes` that would fill the disk. */
export async function assertFreeSpace(files: FileSystem, requiredBytes: number): Promise<void> {
  const freeSpaceBytes = await files.getFreeSpaceBytes();
  if (freeSpaceBytes < requiredBytes + LOW_SPACE_BYTES) {
    throw new NotEnoughSpaceError(freeSpaceBytes, `requiredBytes = ${requiredBytes}`);
  }
}
