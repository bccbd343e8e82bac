/** Pixels, after the EXIF orientation is applied. */
export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageFile extends ImageSize {
  path: string;
}

export interface ResizeOptions {
  /** Limit for the longer edge, in pixels. A smaller image is not enlarged. */
  maxEdgeLength: number;
  /** JPEG quality in (0, 1]. */
  quality: number;
}

export interface ImageEditor {
  /** Rejects when the file cannot be decoded. */
  getImageSize(path: string): Promise<ImageSize>;
  /**
   * Writes a JPEG copy to the cache directory; the caller moves or deletes it.
   * On Android the copy keeps the source's EXIF orientation, date and GPS.
   */
  resizeImage(source: ImageFile, options: ResizeOptions): Promise<ImageFile>;
}
