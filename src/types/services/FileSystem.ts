import type { Timestamp } from '@/types/Models';

export interface FileStats {
  sizeBytes: number;
  modifiedAt: Timestamp;
}

export interface ByteRange {
  position: number;
  length: number;
}

/** Paths are absolute and not percent-encoded. File contents cross the bridge as base64. */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  /** The URI that `<Image>` loads for `path`. */
  getFileUri(path: string): string;
  hasPath(path: string): Promise<boolean>;
  getFileStats(path: string): Promise<FileStats>;
  /** The names and stats of the directory's direct children. */
  listDirectory(path: string): Promise<(FileStats & { name: string })[]>;
  /** Creates missing parents, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  /** `targetPath` must not exist: iOS rejects, Android overwrites. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist: iOS rejects, Android overwrites. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Rejects when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Reads the whole file when `range` is omitted. */
  readBase64(path: string, range?: ByteRange): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
  /** The temporary files and directories that the camera, pickers and image editor have left. */
  listLibraryTemporaryPaths(): Promise<string[]>;
}
