import JSZip from 'jszip';
import {
  createBackupFiles,
  createBackupSource,
  ONE_PICTURE_PER_PART,
  restoreBackupFile,
} from 'test/helpers/testBackups';
import { createTestContext } from 'test/helpers/testDevice';
import { planBackup } from '@/systems/backup/BackupPlan';
import { getBackupFileName } from '@/systems/backup/BackupWriter';
import { NotEnoughSpaceError } from '@/systems/storage/StorageErrors';

test('a part holds as many pictures as fit in 1 GB', async () => {
  const source = await createBackupSource();
  const { files } = source.services;
  const children = await files.listDirectory('/documents/pictures');
  files.listDirectory = async () => children.map((child) => ({ ...child, sizeBytes: 400e6 }));

  const { parts } = await planBackup(source);

  expect(parts.map(({ sizeBytes }) => sizeBytes)).toEqual([800e6, 400e6]);
});

test.each([
  [1, 'Florula backup 2026-06-13.zip'],
  [3, 'Florula backup 2026-06-13 part 1 of 3.zip'],
])('the first file of %i is named %s', (partCount, expectedName) => {
  const plan = { createdAt: new Date(2026, 5, 13).getTime(), parts: new Array(partCount) };

  expect(getBackupFileName(plan, { partNumber: 1 })).toBe(expectedName);
});

test('a part is a standard zip with backup.json and its pictures', async () => {
  const source = await createBackupSource();

  const [{ bytes }] = await createBackupFiles(source, ONE_PICTURE_PER_PART);

  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  expect(Object.keys(zip.files)).toEqual(['backup.json', source.cover.filePath]);
  expect(JSON.parse(await zip.file('backup.json').async('string'))).toMatchObject({
    format: 'florula-backup',
    version: 1,
    partNumber: 1,
    partCount: 3,
  });
});

test('a library without pictures is backed up in one part', async () => {
  expect(await createBackupFiles(await createTestContext())).toHaveLength(1);
});

test('a picture whose file is missing is counted and left out', async () => {
  const source = await createBackupSource();
  await source.services.files.deletePath(`/documents/${source.cover.filePath}`);

  const [file] = await createBackupFiles(source);

  expect(await planBackup(source)).toMatchObject({ missingPictureCount: 1 });
  expect(await restoreBackupFile(await createTestContext(), file)).toMatchObject({
    pictureCount: 2,
  });
});

test('a full disk is reported', async () => {
  const source = await createBackupSource();
  source.device$.disk.set('full');

  await expect(createBackupFiles(source)).rejects.toThrow(NotEnoughSpaceError);
});
