import { readDir } from '@dr.pogodin/react-native-fs';
import { Image, Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { createCameraAdapter } from '@/native-modules/CameraAdapter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readDir: jest.fn(),
}));
jest.mock('@react-native-community/image-editor', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  request: jest.fn(),
}));

const camera = createCameraAdapter();

beforeEach(() => {
  request.mockResolvedValue('granted');
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 3024, height: 4032 });
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///my%20cache/photo.jpg' }] });
});

test('a photo has a decoded path and the size of its file', async () => {
  expect(await camera.capturePhoto()).toEqual({
    status: 'captured',
    photo: { path: '/my cache/photo.jpg', width: 3024, height: 4032 },
  });
});

test('a blocked camera permission applies on iOS only', async () => {
  request.mockResolvedValue('blocked');

  const { status } = await camera.capturePhoto();

  expect(status).toBe(Platform.select({ ios: 'denied', android: 'captured' }));
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
])('the response %j has the status %s', async (response, expectedStatus) => {
  launchCamera.mockResolvedValue(response);

  expect(await camera.capturePhoto()).toEqual({ status: expectedStatus });
});

test('a photo that the library failed to write is rejected', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 0, height: 0 });

  await expect(camera.capturePhoto()).rejects.toThrow('got 0x0');
});

test('an undelivered photo is a non-empty picker file from after the camera opened', async () => {
  readDir.mockResolvedValue([
    { name: 'rn_image_picker_lib_temp_1.jpg', path: '/cache/old', size: 9, mtime: new Date(999) },
    {
      name: 'rn_image_picker_lib_temp_2.jpg',
      path: '/cache/empty',
      size: 0,
      mtime: new Date(2000),
    },
    { name: 'other.jpg', path: '/cache/other', size: 9, mtime: new Date(2000) },
    {
      name: 'rn_image_picker_lib_temp_3.jpg',
      path: '/cache/photo',
      size: 9,
      mtime: new Date(2000),
    },
  ]);

  expect(await camera.findUndeliveredPhoto(1000)).toBe('/cache/photo');
});
