import { copyFile, exists, moveFile } from '@dr.pogodin/react-native-fs';
import { pick, types } from '@react-native-documents/picker';
import { PermissionsAndroid, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { convertCancellationToNull } from '@/native-modules/convertCancellationToNull';
import { convertUriToPath } from '@/native-modules/fileUris';
import type { PhotoPicker, PhotoSelection, PickedPhoto } from '@/types/services/PhotoPicker';

/** Earlier versions of Android have no ACCESS_MEDIA_LOCATION, and never erase GPS. */
const MEDIA_LOCATION_API_LEVEL = 29;
const UNLIMITED_SELECTION = 0;

/** Decoders detect the format from the bytes, but iOS appends ".png" to a path without extension. */
function getCopyPath(directory: string, index: number): string {
  return `${directory}/${index}.jpg`;
}

/** image-picker has copied every photo to tmp/ under a random name by the time it resolves. */
async function pickFromPhotoLibrary(directory: string): Promise<PhotoSelection> {
  // A quality below 1 would drop EXIF, and includeExtra would demand access to the whole library.
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: UNLIMITED_SELECTION,
    quality: 1,
    assetRepresentationMode: 'compatible',
  });
  if (response.errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode = ${response.errorCode}`);
  }
  const photos: PickedPhoto[] = [];
  for (const [index, { uri }] of (response.assets ?? []).entries()) {
    const path = getCopyPath(directory, index);
    // image-picker also returns the URIs that it failed to write. Reading `path` then rejects.
    if (uri && (await exists(convertUriToPath(uri)))) {
      await moveFile(convertUriToPath(uri), path);
    }
    photos.push({ name: null, loadFile: async () => path });
  }
  return { photos, isLocationWithheld: false };
}

/** Android's photo picker erases GPS even with ACCESS_MEDIA_LOCATION; its document picker does not. */
async function pickFromDocuments(directory: string): Promise<PhotoSelection> {
  const hasLocationAccess = await requestMediaLocationAccess();
  const documents = await pick({
    mode: 'open',
    type: types.images,
    allowMultiSelection: true,
  }).catch(convertCancellationToNull);
  const photos = (documents ?? []).map(({ name, uri }, index) => ({
    name,
    async loadFile() {
      const path = getCopyPath(directory, index);
      await copyFile(uri, path);
      return path;
    },
  }));
  return { photos, isLocationWithheld: !hasLocationAccess };
}

async function requestMediaLocationAccess(): Promise<boolean> {
  if (Number(Platform.Version) < MEDIA_LOCATION_API_LEVEL) {
    return true;
  }
  const status = await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  return status === 'granted';
}

export function createPhotoPickerAdapter(): PhotoPicker {
  return { pickPhotos: Platform.OS === 'ios' ? pickFromPhotoLibrary : pickFromDocuments };
}
