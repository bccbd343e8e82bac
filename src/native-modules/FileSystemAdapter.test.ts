import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createFileSystemAdapter } from '@/native-modules/FileSystemAdapter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/tmp',
  read: jest.fn(async () => 'AAAA'),
  readDir: jest.fn(),
}));

const files = createFileSystemAdapter();

test('a range is read as base64, with its length before its position', async () => {
  await files.readBase64('/cache/list.zip', { position: 30, length: 3 });

  expect(fs.read).toHaveBeenCalledWith('/cache/list.zip', 3, 30, 'base64');
});

test('an empty range reads nothing', async () => {
  expect(await files.readBase64('/cache/list.zip', { position: 30, length: 0 })).toBe('');
});

test('a file URI is percent-encoded', () => {
  expect(files.getFileUri('/cache/50% #1.csv')).toBe('file:///cache/50%25%20%231.csv');
});

test('library temporary paths exclude the caches of the system', async () => {
  const names = {
    '/cache': ['rn_image_picker_lib_temp_1.jpg', 'http-cache'],
    '/tmp': ['A1.jpg', 'Inbox'],
  };
  fs.readDir.mockImplementation(async (directory) =>
    names[directory].map((name) => ({
      name,
      path: `${directory}/${name}`,
      isFile: () => name.includes('.'),
    }))
  );

  expect(await files.listLibraryTemporaryPaths()).toEqual(
    Platform.select({
      ios: ['/cache/rn_image_picker_lib_temp_1.jpg', '/tmp/A1.jpg'],
      android: ['/cache/rn_image_picker_lib_temp_1.jpg'],
    })
  );
});
