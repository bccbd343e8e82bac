import JSZip from 'jszip';
import {
  createBackupFiles,
  createBackupSource,
  dumpDevice,
  executeSql,
  ONE_PICTURE_PER_PART,
  restoreBackupFile,
} from 'test/helpers/testBackups';
import { createTestContext, launchSystems, listFilePaths } from 'test/helpers/testDevice';
import {
  DamagedBackupError,
  NewerBackupError,
  NotABackupError,
} from '@/systems/backup/BackupErrors';
import { startFileDeletionWorker } from '@/systems/pictures/FileJournal';
import { NotEnoughSpaceError } from '@/systems/storage/StorageErrors';
import { NULL_TASK_MONITOR, TaskCancelledError } from '@/systems/tasks/Tasks';
import { DamagedArchiveError } from '@/systems/zip/ZipErrors';

let source: Awaited<ReturnType<typeof createBackupSource>>;
let target: Awaited<ReturnType<typeof createTestContext>>;

beforeEach(async () => {
  source = await createBackupSource();
  target = await createTestContext();
});

async function restoreSourceInto(context, monitor = undefined) {
  const [file] = await createBackupFiles(source);
  return restoreBackupFile(context, file, monitor);
}

/** A backup of `source` after `editBackup(manifest, zip)` has changed it. */
async function createEditedBackup(editBackup) {
  const [{ bytes }] = await createBackupFiles(source);
  const zip = await JSZip.loadAsync(bytes);
  const manifest = JSON.parse(await zip.file('backup.json').async('string'));
  await editBackup(manifest, zip);
  zip.file('backup.json', JSON.stringify(manifest));
  return { bytes: await zip.generateAsync({ type: 'nodebuffer' }) };
}

describe('a restore that fails leaves nothing behind', () => {
  async function expectCleanFailure(runRestore, expectedError) {
    const expectedDump = await dumpDevice(target);
    await expect(runRestore()).rejects.toThrow(expectedError);
    await startFileDeletionWorker(target);
    expect(await dumpDevice(target)).toEqual(expectedDump);
  }

  test.each([
    ['a latitude is out of range', ({ markers }) => Object.assign(markers[0], { lat: 91 })],
    ['a list is unknown', ({ pictures }) => Object.assign(pictures[0], { listId: 'other' })],
    ['an id repeats', ({ markers }) => markers.push(markers[0])],
    ['a table is missing', (manifest) => Object.assign(manifest, { entries: undefined })],
    ['a picture is missing', ({ pictures }, zip) => zip.remove(pictures[2].filePath)],
  ])('when %s', async (_title, editBackup) => {
    const file = await createEditedBackup(editBackup);

    await expectCleanFailure(() => restoreBackupFile(target, file), DamagedBackupError);
  });

  test('when the backup has a newer version', async () => {
    const file = await createEditedBackup((manifest) =>
      Object.assign(manifest, { version: 2, lists: {} })
    );

    await expectCleanFailure(() => restoreBackupFile(target, file), NewerBackupError);
  });

  test('when the file is not a backup', async () => {
    const file = { bytes: Buffer.from('scientific_name\nAcer rubrum\n') };

    await expectCleanFailure(() => restoreBackupFile(target, file), NotABackupError);
  });

  test('when a byte of the last picture has changed', async () => {
    const bytes = Buffer.from((await createBackupFiles(source))[0].bytes);
    bytes[bytes.lastIndexOf('unassigned')] = 0;

    await expectCleanFailure(() => restoreBackupFile(target, { bytes }), DamagedArchiveError);
  });

  test('when it is cancelled', async () => {
    const monitor = { ...NULL_TASK_MONITOR, isCancelled: () => true };

    await expectCleanFailure(() => restoreSourceInto(target, monitor), TaskCancelledError);
  });

  test('when the disk fills after the first picture', async () => {
    const monitor = { ...NULL_TASK_MONITOR, reportProgress: () => target.device$.disk.set('full') };

    await expectCleanFailure(() => restoreSourceInto(target, monitor), NotEnoughSpaceError);
  });

  test('when the disk fills at the last thumbnail', async () => {
    const [file] = await createBackupFiles(source, ONE_PICTURE_PER_PART);
    target.services.imageEditor.resizeImage = async () => {
      target.device$.disk.set('full');
      throw new Error('Cannot write the resized image');
    };

    await expectCleanFailure(() => restoreBackupFile(target, file), NotEnoughSpaceError);
  });

  test('when the last statement fails', async () => {
    await executeSql(
      target,
      "CREATE TEMP TRIGGER failUpdate BEFORE UPDATE ON quota BEGIN SELECT RAISE(ABORT, 'I/O'); END"
    );

    await expectCleanFailure(() => restoreSourceInto(target), 'I/O');
  });

  test('when the process ends after the first picture', async () => {
    const expectedDump = await dumpDevice(target);
    await new Promise((resolve) => {
      target.services.imageEditor.resizeImage = () => new Promise(() => resolve(undefined));
      restoreSourceInto(target);
    });

    const relaunchedTarget = await launchSystems(target);
    await startFileDeletionWorker(relaunchedTarget);

    expect(await dumpDevice(relaunchedTarget)).toEqual(expectedDump);
  });
});

test('a filePath outside the picture directory is replaced by a generated one', async () => {
  const file = await createEditedBackup(async ({ pictures: [picture] }, zip) => {
    zip.file('../florula.db', await zip.file(picture.filePath).async('nodebuffer'));
    picture.filePath = '../florula.db';
  });

  await restoreBackupFile(target, file);

  expect(listFilePaths(target, '/documents/pictures')).toHaveLength(3);
  expect(listFilePaths(target, '/documents')).toHaveLength(6);
});
