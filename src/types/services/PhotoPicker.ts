export interface PickedPhoto {
  /** The name that the user sees, or null when the picker withholds it. Never used as a path. */
  name: string | null;
  /** Resolves the path of a copy with the picked bytes. Its extension does not tell its format. */
  loadFile(): Promise<string>;
}

export interface PhotoSelection {
  /** Empty when the user cancels. */
  photos: PickedPhoto[];
  /** True when a denied permission makes the system erase GPS from the copies. */
  isLocationWithheld: boolean;
}

export interface PhotoPicker {
  /** Every copy is written into `directory`, so deleting it leaves no temporary file. */
  pickPhotos(directory: string): Promise<PhotoSelection>;
}
