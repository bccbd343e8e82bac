import * as fs from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';
import { createIncomingFilesAdapter } from '@/native-modules/IncomingFilesAdapter';
import { yieldToEventLoop } from '@/systems/tasks/Tasks';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/var/Documents',
  copyFile: jest.fn(),
  moveFile: jest.fn(),
  exists: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const FILE_URI = Platform.select({
  ios: 'file:///private/var/Documents/Inbox/Ridge%20Walk.zip',
  android: 'content://documents/document/primary%3ADownload%2FRidge%20Walk.zip',
});

beforeEach(() => {
  jest.clearAllMocks();
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  Linking.getInitialURL.mockResolvedValue(null);
});

async function subscribeToFiles(adapter = createIncomingFilesAdapter()) {
  const files = [];
  adapter.subscribeToFiles((file) => files.push(file));
  await yieldToEventLoop();
  return files;
}

function emitUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url });
}

test('the file that launched the app is reported with its name', async () => {
  Linking.getInitialURL.mockResolvedValue(FILE_URI);

  const [file] = await subscribeToFiles();

  expect(await file.copyToDirectory('/cache/1')).toEqual({
    path: '/cache/1/document',
    name: 'Ridge Walk.zip',
  });
});

test('a second subscription does not receive the launch file again', async () => {
  Linking.getInitialURL.mockResolvedValue(FILE_URI);
  const adapter = createIncomingFilesAdapter();
  await subscribeToFiles(adapter);

  expect(await subscribeToFiles(adapter)).toEqual([]);
});

test('a launch file that also arrives as an event is reported once', async () => {
  Linking.getInitialURL.mockResolvedValue(FILE_URI);
  const files = subscribeToFiles();

  emitUrl(FILE_URI);

  expect(await files).toHaveLength(1);
});

test('a file that is opened twice while the app runs is reported twice', async () => {
  const files = await subscribeToFiles();

  emitUrl(FILE_URI);
  emitUrl(FILE_URI);

  expect(files).toHaveLength(2);
});

test('a URI that ends in an id gets a generic name', async () => {
  const files = await subscribeToFiles();

  emitUrl(Platform.select({ ios: 'file:///Inbox/1042', android: 'content://a.b/msf%3A1042' }));

  expect(await files[0].copyToDirectory('/cache/1')).toMatchObject({ name: 'Imported file' });
});

test('a URI with another scheme is ignored', async () => {
  const files = await subscribeToFiles();

  emitUrl(Platform.select({ ios: 'geo:45,-121', android: 'file:///data/florula.db' }));

  expect(files).toEqual([]);
});

test('Inbox files of earlier launches are deleted, but not the launch file', async () => {
  Linking.getInitialURL.mockResolvedValue(FILE_URI);
  fs.exists.mockResolvedValueOnce(true);
  fs.readDir.mockResolvedValueOnce([
    { name: 'Ridge Walk.zip', path: '/var/Documents/Inbox/Ridge Walk.zip' },
    { name: 'old.csv', path: '/var/Documents/Inbox/old.csv' },
  ]);

  await subscribeToFiles();

  expect(fs.unlink.mock.calls).toEqual([['/var/Documents/Inbox/old.csv']]);
});
