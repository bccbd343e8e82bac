export interface DeviceGallery {
  /** Adds a copy of the JPEG at `path` to the gallery, after asking for permission if needed. */
  savePhoto(path: string): Promise<'saved' | 'denied'>;
}
