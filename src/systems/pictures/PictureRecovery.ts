import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import {
  discardPendingCapture,
  type PendingCapture,
  type PictureDestination,
  saveCameraPhoto,
} from '@/systems/pictures/PictureCapture';
import { getOriginalPath, listPictureFilePaths } from '@/systems/pictures/PictureFiles';
import type { SystemContext } from '@/systems/SystemContext';
import { logError } from '@/utils/logError';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

/** Short statements let the queries of the visible screen run between them. */
const FILE_PATHS_PER_QUERY = 1000;

/**
 * Saves the photos of captures that were interrupted by process death, and returns their count.
 * They get no location, because the phone may have moved since.
 */
export async function recoverPendingCaptures(context: SystemContext): Promise<number> {
  const { camera, files } = context.services;
  const captures = await context.database.selectRows<PendingCapture>(
    'SELECT filePath, listId, entryId, openedAt FROM pendingCaptures ORDER BY openedAt DESC'
  );
  let recoveredCount = 0;
  for (const capture of captures) {
    const originalPath = getOriginalPath(files, capture.filePath);
    if (!(await files.hasPath(originalPath))) {
      const photoPath = await camera.findUndeliveredPhoto(capture.openedAt);
      if (photoPath === null) {
        await discardPendingCapture(context, capture);
        continue;
      }
      await files.moveFile(photoPath, originalPath);
    }
    if (await recoverPictureFile(context, capture)) {
      recoveredCount += 1;
    }
  }
  return recoveredCount;
}

/** Adds each picture file that the database does not list to Unassigned. Returns their count. */
export async function recoverOrphanedFiles(context: SystemContext): Promise<number> {
  const { database, services } = context;
  const listId = await getUnassignedListId(database);
  const filePaths = await listPictureFilePaths(services.files);
  let recoveredCount = 0;
  for (const chunk of splitIntoChunks(filePaths, FILE_PATHS_PER_QUERY)) {
    const orphans = await database.selectRows<{ filePath: string }>(
      `SELECT value AS filePath FROM json_each(?)
       WHERE value NOT IN (SELECT filePath FROM pictures)
         AND value NOT IN (SELECT filePath FROM stagedFiles)
         AND value NOT IN (SELECT filePath FROM pendingCaptures)
         AND value NOT IN (SELECT filePath FROM pendingFileDeletions)`,
      [JSON.stringify(chunk)]
    );
    for (const { filePath } of orphans) {
      // The user may have deleted the picture since the directory was listed.
      const isOnDisk = await services.files.hasPath(getOriginalPath(services.files, filePath));
      if (isOnDisk && (await recoverPictureFile(context, { filePath, listId, entryId: null }))) {
        recoveredCount += 1;
      }
    }
  }
  return recoveredCount;
}

/** Returns false on failure. The file then stays on disk, and the next launch tries again. */
async function recoverPictureFile(
  context: SystemContext,
  destination: PictureDestination
): Promise<boolean> {
  const { files, imageEditor } = context.services;
  const path = getOriginalPath(files, destination.filePath);
  try {
    const { modifiedAt } = await files.getFileStats(path);
    const size = await imageEditor.getImageSize(path);
    await saveCameraPhoto(context, { ...size, path }, destination, modifiedAt);
    return true;
  } catch (error) {
    logError(`recoverPictureFile(${destination.filePath})`, error);
    return false;
  }
}
