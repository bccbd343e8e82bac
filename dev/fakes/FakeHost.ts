import type { ImageSize } from '@/types/services/ImageEditor';
import type { KeyValueStorage } from '@/types/services/KeyValueStorage';
import type { FileStore } from './FakeFileSystem';
import type { WasmDatabaseFile } from './WasmDatabaseFile';

export interface HostFile {
  name: string;
  bytes: Uint8Array;
}

export interface PickOptions {
  /** The value of a file input's `accept` attribute. */
  accept: string;
  isMultiple: boolean;
}

export interface ImageCodec {
  getImageSize(bytes: Uint8Array): Promise<ImageSize>;
  encodeJpeg(bytes: Uint8Array, size: ImageSize, quality: number): Promise<Uint8Array>;
}

/** The parts of the fake phone that the browser and the tests each provide in their own way. */
export interface FakeHost {
  fileStore: FileStore;
  databaseFile: WasmDatabaseFile;
  keyValueStorage: KeyValueStorage;
  imageCodec: ImageCodec;
  getFileUri(path: string): string;
  takePhoto(): Promise<Uint8Array>;
  /** Resolves with no files when the user cancels. */
  pickFiles(options: PickOptions): Promise<HostFile[]>;
  shareFiles(files: HostFile[]): void;
  saveToGallery(file: HostFile): void;
  /** Reports the files that are opened with the app. Returns the unsubscribe function. */
  subscribeToOpenedFiles(listener: (file: HostFile) => void): () => void;
  printPage(html: string): void;
  openUrl(url: string): void;
  openAppSettings(): void;
  /** Never settles, so the calling code does not continue. */
  terminateProcess(): Promise<never>;
}
