// TODO: implement.
export interface PhotoPicker {
  pickPhotos(): Promise<unknown>;
}
