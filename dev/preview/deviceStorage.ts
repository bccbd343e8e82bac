import { clear, delMany, entries, setMany } from 'idb-keyval';
import type { FakeFile, FileStore } from '../fakes/FakeFileSystem';

/** Every other key is a file path. */
const DATABASE_KEY = 'database';

export interface DeviceStorage {
  fileStore: FileStore;
  databaseSnapshot: Uint8Array | undefined;
  /** Writes the database, and the files that changed since the previous call, to IndexedDB. */
  saveChanges(databaseSnapshot: Uint8Array): Promise<void>;
}

export async function clearDeviceStorage(): Promise<void> {
  localStorage.clear();
  await clear();
}

export async function openDeviceStorage(): Promise<DeviceStorage> {
  const fileStore: FileStore = new Map(await entries<string, FakeFile>());
  const databaseSnapshot = fileStore.get(DATABASE_KEY)?.bytes;
  fileStore.delete(DATABASE_KEY);
  let savedFiles = new Map(fileStore);

  async function saveChanges(bytes: Uint8Array) {
    const changedFiles = [...fileStore].filter(([path, file]) => savedFiles.get(path) !== file);
    const deletedPaths = [...savedFiles.keys()].filter((path) => !fileStore.has(path));
    savedFiles = new Map(fileStore);
    await setMany([...changedFiles, [DATABASE_KEY, { bytes, modifiedAt: Date.now() }]]);
    await delMany(deletedPaths);
  }

  return { fileStore, databaseSnapshot, saveChanges };
}
