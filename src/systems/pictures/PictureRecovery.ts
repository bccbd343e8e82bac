import {
  discardPendingCapture,
  type PendingCapture,
  type PictureDestination,
  saveCameraPhoto,
} from '@/systems/pictures/PictureCapture';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';
import type { SystemContext } from '@/systems/SystemContext';
import { logError } from '@/utils/logError';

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

/** Saves the row for an original on disk. On failure it returns false, and the file stays. */
export async function recoverPictureFile(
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
