import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import jpeg from 'jpeg-js';
import { readPhotoMetadata } from '@/systems/images/ExifReader';
import { readUnsigned } from '@/systems/images/ImageBytes';
import { isPng } from '@/systems/images/PngChunks';
import type { ImageSize } from '@/types/services/ImageEditor';
import type { FakeHost, HostFile } from './FakeHost';
import { createWasmDatabaseFile } from './WasmDatabaseFile';

/** A host for tests and benchmarks. It records what the app sends out of the device. */
export interface NodeHost extends FakeHost {
  /** What the next picker returns. */
  filesToPick: HostFile[];
  sharedFiles: HostFile[];
  galleryFiles: HostFile[];
  /** Simulates "Open with". It is set while the app is listening. */
  openFileWithApp?: (file: HostFile) => void;
  printedPages: string[];
  openedUrls: string[];
  appSettingsOpenCount: number;
}

/** Encodes a uniformly grey JPEG. */
export function createJpeg({ width, height }: ImageSize, brightness = 128): Uint8Array {
  const data = new Uint8Array(width * height * 4).fill(brightness);
  return new Uint8Array(jpeg.encode({ width, height, data }).data);
}

/** The upright size of a JPEG or PNG. Throws for any other bytes. */
function readImageSize(bytes: Uint8Array): ImageSize {
  if (isPng(bytes)) {
    return { width: readUnsigned(bytes, 16, 4), height: readUnsigned(bytes, 20, 4) };
  }
  const { width, height } = jpeg.decode(bytes);
  const isTransposed = (readPhotoMetadata(bytes).orientation ?? 1) >= 5;
  return isTransposed ? { width: height, height: width } : { width, height };
}

export function createNodeHost(sqlite: Sqlite3Static, databaseSnapshot?: Uint8Array): NodeHost {
  const keyValues = new Map<string, string>();
  const host: NodeHost = {
    filesToPick: [],
    sharedFiles: [],
    galleryFiles: [],
    printedPages: [],
    openedUrls: [],
    appSettingsOpenCount: 0,
    fileStore: new Map(),
    databaseFile: createWasmDatabaseFile(sqlite, databaseSnapshot),
    keyValueStorage: {
      getItem: async (key) => keyValues.get(key) ?? null,
      async setItem(key, value) {
        keyValues.set(key, value);
      },
    },
    imageCodec: {
      getImageSize: async (bytes) => readImageSize(bytes),
      encodeJpeg: async (_bytes, size) => createJpeg(size),
    },
    getFileUri: (path) => `file://${path}`,
    takePhoto: async () => createJpeg({ width: 16, height: 12 }),
    pickFiles: async () => host.filesToPick.splice(0),
    shareFiles: (files) => host.sharedFiles.push(...files),
    saveToGallery: (file) => host.galleryFiles.push(file),
    subscribeToOpenedFiles(listener) {
      host.openFileWithApp = listener;
      return () => {
        host.openFileWithApp = undefined;
      };
    },
    printPage: (html) => host.printedPages.push(html),
    openUrl: (url) => host.openedUrls.push(url),
    openAppSettings() {
      host.appSettingsOpenCount += 1;
    },
    terminateProcess: () => new Promise(() => undefined),
  };
  return host;
}
