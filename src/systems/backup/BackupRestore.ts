import { DamagedBackupError } from '@/systems/backup/BackupErrors';
import type { BackupArchive } from '@/systems/backup/BackupReader';
import { findMissingRows } from '@/systems/backup/MissingRows';
import { type RestoreCounts, restoreRows } from '@/systems/backup/RowRestore';
import { runWithStagedFiles } from '@/systems/pictures/FileJournal';
import {
  generatePictureFilePath,
  getOriginalPath,
  listPictureFilePaths,
  storePictureFile,
} from '@/systems/pictures/PictureFiles';
import type { SystemContext } from '@/systems/SystemContext';
import {
  assertFreeSpace,
  detectFullDisk,
  isNotEnoughSpaceError,
} from '@/systems/storage/StorageErrors';
import { type TaskMonitor, throwIfCancelled } from '@/systems/tasks/Tasks';
import { assertWithinLimit } from '@/systems/zip/ZipErrors';
import type { ZipEntry } from '@/systems/zip/ZipFormat';
import { MAX_ARCHIVE_SIZE_BYTES } from '@/systems/zip/ZipLimits';
import type { ZipReader } from '@/systems/zip/ZipReader';
import type { Picture } from '@/types/Models';
import type { Services } from '@/types/Services';
import { logError } from '@/utils/logError';

/** Several times the size of a 200-megapixel JPEG. A deflated picture is inflated in memory. */
const MAX_PICTURE_SIZE_BYTES = 500_000_000;
/** Matches the paths that the app generates, none of which leaves the picture directory. */
const GENERATED_FILE_PATH_PATTERN = /^pictures\/[\da-f-]{36}\.jpg$/;

interface PictureExtraction {
  /** Has the local `filePath`. */
  picture: Picture;
  zipEntry: ZipEntry;
}

async function getUsedFilePaths({ database, services }: SystemContext): Promise<Set<string>> {
  const rows = await database.selectRows<{ filePath: string }>(
    `SELECT filePath FROM pictures
     UNION ALL SELECT filePath FROM stagedFiles
     UNION ALL SELECT filePath FROM pendingFileDeletions`
  );
  const diskFilePaths = await listPictureFilePaths(services.files);
  return new Set(rows.map((row) => row.filePath).concat(diskFilePaths));
}

/** Lists the pictures that the database lacks. Each keeps its path if that is safe and unused. */
async function planExtractions(
  context: SystemContext,
  { manifest, zipReader }: BackupArchive
): Promise<PictureExtraction[]> {
  const missingPictures = await findMissingRows(context.database, 'pictures', manifest.pictures);
  const usedFilePaths = await getUsedFilePaths(context);
  return missingPictures.map((picture) => {
    const zipEntry = zipReader.findEntry(picture.filePath);
    if (!zipEntry) {
      throw new DamagedBackupError(`The archive has no entry ${picture.filePath}`);
    }
    const canKeepPath =
      GENERATED_FILE_PATH_PATTERN.test(picture.filePath) && !usedFilePaths.has(picture.filePath);
    const filePath = canKeepPath ? picture.filePath : generatePictureFilePath(context.services);
    usedFilePaths.add(filePath);
    return { picture: { ...picture, filePath }, zipEntry };
  });
}

function writeThumbnail(services: Services, filePath: string): Promise<void> {
  const path = getOriginalPath(services.files, filePath);
  return detectFullDisk(services.files, async () => {
    const size = await services.imageEditor.getImageSize(path);
    await storePictureFile(services, { ...size, path }, filePath);
  });
}

/**
 * The CRC proves that the file is what was backed up, so one that cannot be decoded is restored
 * too, without a thumbnail. A second attempt tells that from a transient failure.
 */
async function extractPicture(
  services: Services,
  zipReader: ZipReader,
  { picture, zipEntry }: PictureExtraction
) {
  const path = getOriginalPath(services.files, picture.filePath);
  await zipReader.extractEntry(zipEntry, path, MAX_PICTURE_SIZE_BYTES);
  try {
    await writeThumbnail(services, picture.filePath).catch(() =>
      writeThumbnail(services, picture.filePath)
    );
  } catch (error) {
    if (isNotEnoughSpaceError(error)) {
      throw error;
    }
    logError(`writeThumbnail(${picture.filePath})`, error);
  }
}

/** Adds what the device lacks of one backup part, either completely or not at all. */
export async function restoreBackup(
  context: SystemContext,
  backup: BackupArchive,
  monitor: TaskMonitor
): Promise<RestoreCounts> {
  const { database, services } = context;
  const extractions = await planExtractions(context, backup);
  const pictures = extractions.map(({ picture }) => picture);
  const sizeBytes = extractions.reduce((sum, { zipEntry }) => sum + zipEntry.sizeBytes, 0);
  assertWithinLimit('The total picture size', sizeBytes, MAX_ARCHIVE_SIZE_BYTES);
  await assertFreeSpace(services.files, sizeBytes);

  async function writeFilesAndRows() {
    for (const [index, extraction] of extractions.entries()) {
      await extractPicture(services, backup.zipReader, extraction);
      monitor.reportProgress({ completedCount: index + 1, totalCount: extractions.length });
      throwIfCancelled(monitor);
    }
    return database.runTransaction((transaction) =>
      restoreRows(transaction, { ...backup.manifest, pictures })
    );
  }

  const filePaths = pictures.map(({ filePath }) => filePath);
  return runWithStagedFiles(database, filePaths, () =>
    detectFullDisk(services.files, writeFilesAndRows)
  );
}
