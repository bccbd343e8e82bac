import { CachesDirectoryPath, readDir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { IMAGE_PICKER_FILE_PREFIX } from '@/native-modules/FileSystemAdapter';
import { convertUriToPath } from '@/native-modules/fileUris';
import { getImageSize } from '@/native-modules/ImageEditorAdapter';
import type { Timestamp } from '@/types/Models';
import type { Camera, CameraResult } from '@/types/services/Camera';

async function capturePhoto(): Promise<CameraResult> {
  // On iOS, image-picker opens a black camera instead of reporting a refusal.
  // Android's system camera needs no permission from this app.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission !== 'granted') {
      return { status: permission === 'unavailable' ? 'unavailable' : 'denied' };
    }
  }
  // A quality below 1 would re-encode the photo.
  const response = await launchCamera({ mediaType: 'photo', quality: 1, saveToPhotos: false });
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`launchCamera returned no asset: ${response.errorMessage}`);
  }
  // Read from the file: image-picker swallows write failures and misreports mirrored rotations.
  const path = convertUriToPath(uri);
  return { status: 'captured', photo: { path, ...(await getImageSize(path)) } };
}

/** image-picker creates an empty file before it opens Android's camera, which then fills it. */
async function findUndeliveredPhoto(openedAt: Timestamp): Promise<string | null> {
  const items = await readDir(CachesDirectoryPath);
  const photo = items.find(
    ({ name, size, mtime }) =>
      name.startsWith(IMAGE_PICKER_FILE_PREFIX) && size > 0 && Number(mtime) >= openedAt
  );
  return photo?.path ?? null;
}

export function createCameraAdapter(): Camera {
  return { capturePhoto, findUndeliveredPhoto };
}
