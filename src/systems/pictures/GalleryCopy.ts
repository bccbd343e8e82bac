import { encodeCaptureExif } from '@/systems/images/ExifWriter';
import { copyJpegWithExif, readPhotoFileMetadata } from '@/systems/images/PhotoFiles';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';
import {
  runTransfer,
  TransferError,
  type TransferResult,
} from '@/systems/pictures/PictureTransfer';
import type { SystemContext } from '@/systems/SystemContext';
import { runWithTemporaryDirectory } from '@/systems/storage/TemporaryFiles';
import { NULL_TASK_MONITOR, type TaskMonitor } from '@/systems/tasks/Tasks';
import type { Picture } from '@/types/Models';
import type { Services } from '@/types/Services';

/** Copies one picture to the device gallery. */
export async function copyPictureToGallery(
  { database, services }: SystemContext,
  pictureId: string
): Promise<TransferResult<Picture>> {
  const pictures = await database.selectRows<Picture>('SELECT * FROM pictures WHERE id = ?', [
    pictureId,
  ]);
  return copyPictures(services, pictures, NULL_TASK_MONITOR);
}

/** Copies every picture of a list to the device gallery, oldest first. */
export async function copyListToGallery(
  { database, services }: SystemContext,
  listId: string,
  monitor: TaskMonitor
): Promise<TransferResult<Picture>> {
  const pictures = await database.selectRows<Picture>(
    'SELECT * FROM pictures WHERE listId = ? ORDER BY takenDay, takenAt',
    [listId]
  );
  return copyPictures(services, pictures, monitor);
}

function copyPictures(services: Services, pictures: Picture[], monitor: TaskMonitor) {
  return runTransfer(services.files, pictures, monitor, (picture) =>
    copyPicture(services, picture)
  );
}

/** Galleries read the date and GPS from EXIF, so a file without them is copied with the row's. */
async function copyPicture(services: Services, picture: Picture): Promise<void> {
  const { files } = services;
  const originalPath = getOriginalPath(files, picture.filePath);
  if (!(await files.hasPath(originalPath))) {
    throw new TransferError('missing', `No file exists at originalPath = ${originalPath}`);
  }
  const { localDateTime, orientation } = await readPhotoFileMetadata(files, originalPath);
  if (picture.origin === 'imported' && localDateTime !== null) {
    await saveToGallery(services, originalPath);
    return;
  }
  await runWithTemporaryDirectory(services, async (directory) => {
    const copyPath = `${directory}/${services.generateId()}.jpg`;
    await copyJpegWithExif(files, originalPath, copyPath, encodeCaptureExif(picture, orientation));
    await saveToGallery(services, copyPath);
  });
}

async function saveToGallery({ deviceGallery }: Services, path: string): Promise<void> {
  if ((await deviceGallery.savePhoto(path)) === 'denied') {
    throw new TransferError('denied', 'The permission to add to the device gallery is denied');
  }
}
