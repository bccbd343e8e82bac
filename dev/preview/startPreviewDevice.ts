import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createDeviceState } from '../fakes/DeviceState';
import type { FakeHost } from '../fakes/FakeHost';
import { createFakeServices } from '../fakes/FakeServices';
import { createWasmDatabaseFile } from '../fakes/WasmDatabaseFile';
import { SAMPLE_PICTURE_NAMES } from '../samples/sampleLists';
import { GENERATED_LIBRARY_SIZES, seedDevice } from '../samples/seedDevice';
import {
  downloadFiles,
  getObjectUrl,
  pickComputerFiles,
  printPage,
  subscribeToDroppedFiles,
} from './browserFiles';
import { canvasImageCodec } from './canvasImageCodec';
import { clearDeviceStorage, openDeviceStorage, saveReadOnlyContents } from './deviceStorage';
import { measureOverhead } from './measureOverhead';

async function fetchSamplePicture(name: string): Promise<Uint8Array> {
  const response = await fetch(`/pictures/${name}.jpg`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Builds the fake phone from the URL parameters and the data that the browser has stored. */
export async function startPreviewDevice() {
  const url = new URL(window.location.href);
  const seed = url.searchParams.get('seed') ?? '';
  if (seed) {
    await clearDeviceStorage();
    // A reload must keep the data instead of seeding again.
    url.searchParams.delete('seed');
    window.history.replaceState(null, '', url);
  }

  const { fileStore, databaseSnapshot, saveChanges } = await measureOverhead(openDeviceStorage);
  const sqlite = await initializeSqlite();
  const databaseFile = await measureOverhead(async () =>
    createWasmDatabaseFile(sqlite, databaseSnapshot)
  );
  let captureCount = 0;
  const host: FakeHost = {
    fileStore,
    databaseFile: {
      ...databaseFile,
      openSqlDriver: () => measureOverhead(databaseFile.openSqlDriver),
    },
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    imageCodec: canvasImageCodec,
    getFileUri: (path) => getObjectUrl(fileStore.get(path)?.bytes),
    takePhoto: () =>
      fetchSamplePicture(
        String(SAMPLE_PICTURE_NAMES[captureCount++ % SAMPLE_PICTURE_NAMES.length])
      ),
    pickFiles: pickComputerFiles,
    shareFiles: downloadFiles,
    saveToGallery: (file) => downloadFiles([file]),
    subscribeToOpenedFiles: subscribeToDroppedFiles,
    printPage,
    openUrl: (externalUrl) => window.open(externalUrl, '_blank', 'noopener'),
    openAppSettings: () => window.alert('A phone opens its Settings app here.'),
    async terminateProcess() {
      await saveChanges?.(databaseFile.exportSnapshot());
      return new Promise<never>(() => window.location.reload());
    },
  };
  const device$ = createDeviceState(Object.fromEntries(url.searchParams));

  if (!databaseSnapshot && seed !== 'empty') {
    await seedDevice(host, seed, fetchSamplePicture);
  }
  if (seed in GENERATED_LIBRARY_SIZES) {
    // A generated library is too large to copy to the browser's storage at each commit.
    await saveReadOnlyContents({ fileStore, databaseSnapshot: databaseFile.exportSnapshot() });
  } else if (saveChanges) {
    databaseFile.subscribeToCommits(() => saveChanges(databaseFile.exportSnapshot()));
  }
  return { device$, services: createFakeServices(host, device$) };
}
