import { copyFile, exists, moveFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { PermissionsAndroid, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createPhotoPickerAdapter } from '@/native-modules/PhotoPickerAdapter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  copyFile: jest.fn(),
  exists: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
  types: { images: 'image/*' },
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function pickPhotos() {
  return createPhotoPickerAdapter().pickPhotos('/cache/import');
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    exists.mockResolvedValue(true);
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///my%20tmp/A.jpg' }, { uri: 'file:///my%20tmp/B.png' }],
    });
  });

  test('the picker allows any number of photos and does not re-encode them', async () => {
    await pickPhotos();

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 0,
      quality: 1,
      assetRepresentationMode: 'compatible',
    });
  });

  test("all of the library's copies move into the directory before one is loaded", async () => {
    await pickPhotos();

    expect(moveFile.mock.calls).toEqual([
      ['/my tmp/A.jpg', '/cache/import/0.jpg'],
      ['/my tmp/B.png', '/cache/import/1.jpg'],
    ]);
  });

  test('a copy that the library failed to write stays in the selection', async () => {
    exists.mockResolvedValueOnce(false);

    const { photos } = await pickPhotos();

    expect(photos).toHaveLength(2);
    expect(moveFile.mock.calls).toEqual([['/my tmp/B.png', '/cache/import/1.jpg']]);
  });

  test('cancelling selects no photos', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect((await pickPhotos()).photos).toEqual([]);
  });

  test('an error code is rejected', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(pickPhotos()).rejects.toThrow('errorCode = others');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    pick.mockResolvedValue([
      { uri: 'content://media/document/image%3A1', name: 'IMG_1.jpg' },
      { uri: 'content://media/document/image%3A2', name: '../IMG_2.heic' },
    ]);
  });

  test('the document picker opens images with media location access', async () => {
    await pickPhotos();

    expect(PermissionsAndroid.request).toHaveBeenCalledWith(
      'android.permission.ACCESS_MEDIA_LOCATION'
    );
    expect(pick).toHaveBeenCalledWith({ mode: 'open', type: 'image/*', allowMultiSelection: true });
  });

  test('only the photo that is loaded is copied, under a generated name', async () => {
    const { photos } = await pickPhotos();

    await photos[1].loadFile();

    expect(copyFile.mock.calls).toEqual([
      ['content://media/document/image%3A2', '/cache/import/1.jpg'],
    ]);
  });

  test.each([
    [28, false],
    [29, true],
  ])('on API %i, a denial makes isLocationWithheld %s', async (apiLevel, isLocationWithheld) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    PermissionsAndroid.request.mockResolvedValue('never_ask_again');

    expect(await pickPhotos()).toMatchObject({ photos: { length: 2 }, isLocationWithheld });
  });

  test('cancelling selects no photos', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect((await pickPhotos()).photos).toEqual([]);
  });

  test('any other error is rejected', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(pickPhotos()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});
