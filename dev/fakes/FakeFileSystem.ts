import { type Observable, when } from '@legendapp/state';
import { Buffer } from 'buffer';
import { yieldToEventLoop } from '@/systems/tasks/Tasks';
import type { FileSystem } from '@/types/services/FileSystem';
import { getFileName } from '@/utils/getFileName';
import type { DeviceState } from './DeviceState';
import type { FakeHost } from './FakeHost';

const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';
const LIBRARY_FILE_PREFIX = `${CACHE_DIRECTORY}/library-`;
const ORIGINAL_FILE_PREFIX = `${DOCUMENT_DIRECTORY}/pictures/`;
const OVERSIZED_ORIGINAL_BYTES = 99_000_000;
const FREE_SPACE_BYTES = 20 * 1024 ** 3;
/** Touches and renders run during every native write. The fake lets them run this often. */
const YIELD_INTERVAL_BYTES = 4 * 1024 ** 2;

export interface FakeFile {
  bytes: Uint8Array;
  modifiedAt: number;
}

/** Files by absolute path. A directory is an empty file. */
export type FileStore = Map<string, FakeFile>;

export interface FakeFileSystem extends FileSystem {
  readBytes(path: string): Uint8Array;
  /** Writes a temporary file as a native library would, and returns its path. */
  writeLibraryFile(name: string, bytes: Uint8Array): string;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** The views that `appendBytes` may extend, because no other view uses the rest of their buffer. */
const extensibleViews = new WeakSet<Uint8Array>();

/** Reserves spare capacity, so that writing an archive by appending takes linear time. */
function appendBytes(existingBytes: Uint8Array, addedBytes: Uint8Array): Uint8Array {
  const length = existingBytes.length + addedBytes.length;
  const canExtend =
    extensibleViews.delete(existingBytes) && length <= existingBytes.buffer.byteLength;
  const buffer = canExtend ? existingBytes.buffer : new ArrayBuffer(Math.ceil(length * 1.25));
  const bytes = Buffer.from(buffer, 0, length);
  if (!canExtend) {
    bytes.set(existingBytes);
  }
  bytes.set(addedBytes, existingBytes.length);
  extensibleViews.add(bytes);
  return bytes;
}

/** An in-memory file system that rejects what react-native-fs rejects on either platform. */
export function createFakeFileSystem(
  { fileStore, getFileUri }: Pick<FakeHost, 'fileStore' | 'getFileUri'>,
  device$: Observable<DeviceState>
): FakeFileSystem {
  function hasPath(path: string): boolean {
    const isMissing =
      path.startsWith(ORIGINAL_FILE_PREFIX) && device$.originals.peek() === 'missing';
    return fileStore.has(path) && !isMissing;
  }

  function getFile(path: string): FakeFile {
    const file = fileStore.get(path);
    if (!file) {
      throw new Error(`ENOENT: no such file or directory: ${path}`);
    }
    return file;
  }

  function assertNewPath(path: string) {
    getFile(getParentPath(path));
    if (fileStore.has(path)) {
      throw new Error(`EEXIST: targetPath already exists: ${path}`);
    }
  }

  function writeBytes(path: string, bytes: Uint8Array) {
    getFile(getParentPath(path));
    if (device$.disk.peek() === 'full') {
      // The code with which iOS reports a full disk.
      throw new Error(`ENOENT: could not write ${path}`);
    }
    fileStore.set(path, { bytes, modifiedAt: Date.now() });
  }

  function createDirectory(path: string) {
    if (path !== '' && !fileStore.has(path)) {
      createDirectory(getParentPath(path));
      fileStore.set(path, { bytes: new Uint8Array(), modifiedAt: Date.now() });
    }
  }

  function listPaths(prefix: string): string[] {
    return [...fileStore.keys()].filter((path) => path.startsWith(prefix));
  }

  function getFileStats(path: string) {
    const { bytes, modifiedAt } = getFile(path);
    const isOversized =
      path.startsWith(ORIGINAL_FILE_PREFIX) && device$.originals.peek() === 'oversized';
    return { sizeBytes: isOversized ? OVERSIZED_ORIGINAL_BYTES : bytes.length, modifiedAt };
  }

  createDirectory(DOCUMENT_DIRECTORY);
  createDirectory(CACHE_DIRECTORY);

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getFileUri,
    hasPath: async (path) => hasPath(path),
    getFileStats: async (path) => getFileStats(path),
    async listDirectory(directory) {
      getFile(directory);
      return listPaths(`${directory}/`)
        .filter((path) => getParentPath(path) === directory && hasPath(path))
        .map((path) => ({ name: getFileName(path), ...getFileStats(path) }));
    },
    createDirectory: async (path) => createDirectory(path),
    async moveFile(sourcePath, targetPath) {
      assertNewPath(targetPath);
      fileStore.set(targetPath, getFile(sourcePath));
      fileStore.delete(sourcePath);
    },
    async copyFile(sourcePath, targetPath) {
      assertNewPath(targetPath);
      writeBytes(targetPath, getFile(sourcePath).bytes);
    },
    async deletePath(path) {
      const descendantPaths = getFile(path).bytes.length === 0 ? listPaths(`${path}/`) : [];
      for (const deletedPath of [path, ...descendantPaths]) {
        fileStore.delete(deletedPath);
      }
    },
    async readBase64(path, range) {
      if (device$.disk.peek() === 'stalled') {
        await when(() => device$.disk.get() !== 'stalled');
      }
      const { bytes } = getFile(path);
      const slice = range ? bytes.subarray(range.position, range.position + range.length) : bytes;
      return Buffer.from(slice).toString('base64');
    },
    writeBase64: async (path, base64) => writeBytes(path, Buffer.from(base64, 'base64')),
    async appendBase64(path, base64) {
      const existingBytes = fileStore.get(path)?.bytes ?? new Uint8Array();
      const bytes = appendBytes(existingBytes, Buffer.from(base64, 'base64'));
      writeBytes(path, bytes);
      if (bytes.length % YIELD_INTERVAL_BYTES < existingBytes.length % YIELD_INTERVAL_BYTES) {
        await yieldToEventLoop();
      }
    },
    getFreeSpaceBytes: async () => (device$.disk.peek() === 'full' ? 0 : FREE_SPACE_BYTES),
    listLibraryTemporaryPaths: async () => listPaths(LIBRARY_FILE_PREFIX),
    readBytes: (path) => getFile(path).bytes,
    writeLibraryFile(name, bytes) {
      const path = `${LIBRARY_FILE_PREFIX}${crypto.randomUUID()}-${name}`;
      writeBytes(path, bytes);
      return path;
    },
  };
}
