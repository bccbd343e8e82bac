/** A copy, in the app's temporary storage, of a file that the user chose. */
export interface PickedFile {
  path: string;
  /** The name that the user sees. It is never used as a path. */
  name: string;
}

export interface DocumentPicker {
  /** Copies the chosen CSV or zip file into `directory`. Resolves null when the user cancels. */
  pickDocument(directory: string): Promise<PickedFile | null>;
}
