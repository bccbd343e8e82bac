import { clear, delMany, entries, get, set, setMany } from 'idb-keyval';
import type { FakeFile, FileStore } from '../fakes/FakeFileSystem';

// Every other key is a file path.
const DATABASE_KEY = 'database';
const READ_ONLY_CONTENTS_KEY = 'readOnlyContents';

interface DeviceContents {
  fileStore: FileStore;
  databaseSnapshot: Uint8Array | undefined;
}

interface DeviceStorage extends DeviceContents {
  /** Writes the database and the changed files to IndexedDB. Absent for read-only contents. */
  saveChanges?(databaseSnapshot: Uint8Array): Promise<void>;
}

export async function clearDeviceStorage(): Promise<void> {
  localStorage.clear();
  await clear();
}

/** Stores one value, in which files that share their bytes take the space of one. */
export function saveReadOnlyContents(contents: DeviceContents): Promise<void> {
  return set(READ_ONLY_CONTENTS_KEY, contents);
}

export async function openDeviceStorage(): Promise<DeviceStorage> {
  const readOnlyContents = await get<DeviceContents>(READ_ONLY_CONTENTS_KEY);
  if (readOnlyContents) {
    return readOnlyContents;
  }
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
