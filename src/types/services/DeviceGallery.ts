// TODO: implement.
export interface DeviceGallery {
  savePhoto(path: string): Promise<'saved' | 'denied'>;
}
