import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { createDeviceGalleryAdapter } from '@/native-modules/DeviceGalleryAdapter';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const gallery = createDeviceGalleryAdapter();

function rejectSave(code) {
  CameraRoll.saveAsset.mockRejectedValueOnce(Object.assign(new Error('Not saved'), { code }));
}

beforeEach(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
});

test('a photo is saved by its encoded URI, without an album or a storage permission', async () => {
  expect(await gallery.savePhoto('/my cache/a.jpg')).toBe('saved');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///my%20cache/a.jpg', { type: 'photo' });
});

test('a denied storage permission applies up to Android 9 only', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);

  expect(await gallery.savePhoto('/cache/a.jpg')).toBe(
    Platform.select({ ios: 'saved', android: 'denied' })
  );
});

test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  '%s is a denial',
  async (code) => {
    rejectSave(code);

    expect(await gallery.savePhoto('/cache/a.jpg')).toBe('denied');
  }
);

test('any other error is rejected', async () => {
  rejectSave('E_UNABLE_TO_SAVE');

  await expect(gallery.savePhoto('/cache/a.jpg')).rejects.toThrow('Not saved');
});
