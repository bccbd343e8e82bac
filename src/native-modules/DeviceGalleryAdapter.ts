import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { convertPathToUri } from '@/native-modules/fileUris';
import type { DeviceGallery } from '@/types/services/DeviceGallery';

/** From this version on, Android lets an app add to the gallery without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;
const IOS_DENIAL_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

/** On iOS, camera-roll asks for add-only access itself. */
async function requestStorageAccess(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const status = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
  return status === 'granted';
}

function isDenialError(error: unknown): boolean {
  return (
    error instanceof Object && 'code' in error && IOS_DENIAL_CODES.includes(String(error.code))
  );
}

async function savePhoto(path: string): Promise<'saved' | 'denied'> {
  if (!(await requestStorageAccess())) {
    return 'denied';
  }
  try {
    // An album would need read access on iOS. So would the result, which patches/ leaves empty.
    await CameraRoll.saveAsset(convertPathToUri(path), { type: 'photo' });
    return 'saved';
  } catch (error) {
    if (isDenialError(error)) {
      return 'denied';
    }
    throw error;
  }
}

export function createDeviceGalleryAdapter(): DeviceGallery {
  return { savePhoto };
}
