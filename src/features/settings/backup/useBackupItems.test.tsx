import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from 'test/helpers/renderApp';
import {
  createBackupFiles,
  createBackupSource,
  ONE_PICTURE_PER_PART,
} from 'test/helpers/testBackups';
import { createTestDevice, listFilePaths } from 'test/helpers/testDevice';
import { FileRefusedError } from '@/systems/import/ImportErrors';

afterEach(() => {
  jest.useRealTimers();
});

async function openBackupSheet(device) {
  await renderApp(device);
  await pressButton('Settings');
  await pressButton(/Back up everything/);
}

async function startBackup(device) {
  await openBackupSheet(device);
  await pressButton('Save backup');
}

/** Makes each picture appear as 900 MB, so that the three need three parts. */
async function createLargeBackupSource() {
  const source = await createBackupSource();
  const { files } = source.services;
  const { listDirectory } = files;
  files.listDirectory = async (path) =>
    (await listDirectory(path)).map((child) => ({ ...child, sizeBytes: 900e6 }));
  return source;
}

async function chooseBackupFile(file, device = createTestDevice()) {
  await renderApp(device);
  await pressButton('Settings');
  device.host.filesToPick = [file];
  await pressButton('Restore from a backup');
  return device;
}

describe('Back up everything', () => {
  test('says that private markers are included', async () => {
    await openBackupSheet(await createBackupSource());

    expect(screen.getByText('Includes 1 private marker')).toBeOnTheScreen();
  });

  test('records the date of a saved backup', async () => {
    const source = await createBackupSource();

    await startBackup(source);

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(source.host.sharedFiles).toHaveLength(1);
  });

  test('keeps one part at a time in the cache', async () => {
    const source = await createLargeBackupSource();
    const cachedFileCounts = [];
    source.services.documentPicker.saveDocument = async () => {
      cachedFileCounts.push(listFilePaths(source, '/cache').length);
      return 'saved';
    };

    await startBackup(source);
    await screen.findByText('Backup saved');

    expect(cachedFileCounts).toEqual([1, 1, 1]);
    expect(listFilePaths(source, '/cache')).toEqual([]);
  });

  test('offers a part again after the save dialog is dismissed', async () => {
    const source = await createBackupSource();
    jest.spyOn(source.services.documentPicker, 'saveDocument').mockResolvedValueOnce('cancelled');
    await startBackup(source);

    await pressButton('Try again');

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
  });

  test('does not record a backup that was stopped between parts', async () => {
    const source = await createLargeBackupSource();
    jest
      .spyOn(source.services.documentPicker, 'saveDocument')
      .mockResolvedValueOnce('saved')
      .mockResolvedValueOnce('cancelled');
    await startBackup(source);

    await pressButton('Stop');

    expect(screen.getByText('Only 1 of 3 parts saved')).toBeOnTheScreen();
    expect(screen.getByText('Never')).toBeOnTheScreen();
  });

  test('says that nothing is saved on a full disk', async () => {
    const source = await createBackupSource();
    source.device$.disk.set('full');

    await startBackup(source);

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Your backup isn’t saved yet' })).toBeOnTheScreen();
  });
});

describe('Restore from a backup', () => {
  test('says what it added', async () => {
    const [file] = await createBackupFiles(await createBackupSource());
    await chooseBackupFile(file);

    await pressButton('Restore');

    expect(
      screen.getByText('Added 1 list, 1 plant, 3 pictures, 2 markers, 2 dictionary entries.')
    ).toBeOnTheScreen();
  });

  test('says when nothing was missing', async () => {
    const source = await createBackupSource();
    const [file] = await createBackupFiles(source);
    await chooseBackupFile(file, source);

    await pressButton('Restore');

    expect(screen.getByText('Nothing was missing.')).toBeOnTheScreen();
  });

  test('asks for parts until it has them all', async () => {
    const files = await createBackupFiles(await createBackupSource(), ONE_PICTURE_PER_PART);
    const { host } = await chooseBackupFile(files[2]);
    await pressButton('Restore');

    for (const file of [files[0], files[1]]) {
      host.filesToPick = [file];
      await pressButton('Choose another part');
      await pressButton('Restore');
    }

    expect(screen.getByText('All 3 parts are on this phone.')).toBeOnTheScreen();
  });

  test('leaves no file after Cancel', async () => {
    const [file] = await createBackupFiles(await createBackupSource());
    const device = await chooseBackupFile(file);
    await screen.findByText('Restore this backup?');

    await pressButton('Cancel');

    expect(listFilePaths(device)).toEqual([]);
  });

  test('refuses a file that is not a backup', async () => {
    await chooseBackupFile({ name: 'plants.csv', bytes: Buffer.from('scientific_name') });

    expect(screen.getByText('This file isn’t a Florula backup')).toBeOnTheScreen();
  });
});

test('a large file that the picker refuses is reported as not a backup', async () => {
  const { host } = await renderApp();
  host.pickFiles = () => Promise.reject(new FileRefusedError('tooLarge'));
  await pressButton('Settings');

  await pressButton('Restore from a backup');

  expect(screen.getByText('This file isn’t a Florula backup')).toBeOnTheScreen();
});
