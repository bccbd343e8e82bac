import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { ByteRange, FileSystem } from '@/types/services/FileSystem';

/** Reads `range` of a file, or the whole file when it is omitted. */
export async function readFileBytes(
  files: FileSystem,
  path: string,
  range?: ByteRange
): Promise<Uint8Array> {
  return fromBase64(await files.readBase64(path, range));
}

/** Creates or replaces the file at `path`. */
export function writeFileBytes(files: FileSystem, path: string, bytes: Uint8Array): Promise<void> {
  return files.writeBase64(path, toBase64(bytes));
}

/** Writes `text` as UTF-8. */
export function writeTextFile(files: FileSystem, path: string, text: string): Promise<void> {
  return writeFileBytes(files, path, new TextEncoder().encode(text));
}
