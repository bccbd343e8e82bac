import * as fs from '@dr.pogodin/react-native-fs';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createDocumentPickerAdapter } from '@/native-modules/DocumentPickerAdapter';
import { UnreadableFileError } from '@/systems/storage/StorageErrors';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  copyFile: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const PICKED_URI = Platform.select({
  ios: 'file:///tmp/app.florula-Inbox/My%20plants.csv',
  android: 'content://documents/document/msf%3A1042',
});
const transferFile = Platform.select({ ios: fs.moveFile, android: fs.copyFile });
const documentPicker = createDocumentPickerAdapter();

test('a picked file is stored under a fixed name, and keeps its own for display', async () => {
  pick.mockResolvedValue([{ uri: PICKED_URI, name: '../My plants.csv' }]);

  const file = await documentPicker.pickDocument('/cache/1');

  expect(file).toEqual({ path: '/cache/1/document', name: '../My plants.csv' });
  expect(transferFile).toHaveBeenLastCalledWith(
    Platform.select({ ios: '/tmp/app.florula-Inbox/My plants.csv', android: PICKED_URI }),
    '/cache/1/document'
  );
});

test('a picked file without a name gets a generic one', async () => {
  pick.mockResolvedValue([{ uri: PICKED_URI, name: null }]);

  expect(await documentPicker.pickDocument('/cache/1')).toMatchObject({ name: 'Imported file' });
});

test('a picked file that cannot be copied is reported as unreadable', async () => {
  pick.mockResolvedValue([{ uri: PICKED_URI, name: 'plants.csv' }]);
  transferFile.mockRejectedValueOnce(new Error('ENOENT'));

  await expect(documentPicker.pickDocument('/cache/1')).rejects.toThrow(UnreadableFileError);
});

test('a dismissed picker resolves null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument('/cache/1')).toBeNull();
});

test('a document is saved as a copy under its own name', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://saved', name: 'My backup.zip', error: null }]);

  const result = await documentPicker.saveDocument('/cache/My backup.zip', 'application/zip');

  expect(result).toBe('saved');
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: ['file:///cache/My%20backup.zip'],
    fileName: 'My backup.zip',
    mimeType: 'application/zip',
    copy: true,
  });
});

test('a dismissed save dialog resolves cancelled', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.saveDocument('/cache/a.zip', 'application/zip')).toBe('cancelled');
});

test('a save that resolves with an error rejects', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://saved', error: 'No data was copied' }]);

  await expect(documentPicker.saveDocument('/cache/a.zip', 'application/zip')).rejects.toThrow(
    'No data was copied'
  );
});

describe('on Android', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([
    ['a zip above 2 GB', 'PK', 3_000_000_000, 'The file size (3000000000) must be at most'],
    ['any other file above 10 MB', 'sc', 11_000_000, 'reason = tooLarge'],
  ])('%s is refused before it is copied', async (_description, prefix, size, expectedMessage) => {
    pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'plants', size }]);
    fs.read.mockResolvedValue(prefix);

    await expect(documentPicker.pickDocument('/cache/1')).rejects.toThrow(expectedMessage);
    expect(fs.copyFile).not.toHaveBeenCalled();
  });

  test('a zip above 10 MB is copied', async () => {
    pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'list', size: 11_000_000 }]);
    fs.read.mockResolvedValue('PK');

    await documentPicker.pickDocument('/cache/1');

    expect(fs.copyFile).toHaveBeenCalledWith('content://documents/1', '/cache/1/document');
  });
});
