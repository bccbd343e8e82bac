import type { PickedFile } from '@/types/services/DocumentPicker';

/** A file that the user opened with Florula from another app. */
export interface IncomingFile {
  /** Call it once, and soon: the other app's permission to read the file expires. */
  copyToDirectory(directory: string): Promise<PickedFile>;
}

export interface IncomingFiles {
  /**
   * Reports each opened file once, starting with the one that launched the app. Returns the
   * unsubscribe function.
   */
  subscribeToFiles(listener: (file: IncomingFile) => void): () => void;
}
