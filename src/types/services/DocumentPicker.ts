/** A copy, in the app's temporary storage, of a file that the user chose. */
export interface PickedFile {
  path: string;
  /** The name that the user sees. It is never used as a path. */
  name: string;
}

export interface DocumentPicker {
  /**
   * Copies the chosen CSV or zip file into `directory`. Resolves null when the user cancels. May
   * reject a file above the import limits instead of copying it.
   */
  pickDocument(directory: string): Promise<PickedFile | null>;
  /**
   * Asks where to save a copy of `path`, under the same name. Unlike the share sheet, it resolves
   * 'saved' only once the copy is complete, so the caller may then delete `path`.
   */
  saveDocument(path: string, mimeType: string): Promise<'saved' | 'cancelled'>;
}
