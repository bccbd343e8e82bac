import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import type { PhotoMetadata } from '@/systems/images/ExifReader';
import { isJpegFile, readPhotoFileMetadata } from '@/systems/images/PhotoFiles';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { runWithStagedFiles } from '@/systems/pictures/FileJournal';
import { generatePictureFilePath, storePictureFile } from '@/systems/pictures/PictureFiles';
import { createPicture } from '@/systems/pictures/Pictures';
import {
  runTransfer,
  TransferError,
  type TransferResult,
} from '@/systems/pictures/PictureTransfer';
import type { SystemContext } from '@/systems/SystemContext';
import { detectFullDisk } from '@/systems/storage/StorageErrors';
import { runWithTemporaryDirectory } from '@/systems/storage/TemporaryFiles';
import type { TaskMonitor } from '@/systems/tasks/Tasks';
import type { Picture } from '@/types/Models';
import type { Services } from '@/types/Services';
import type { ImageFile, ResizeOptions } from '@/types/services/ImageEditor';
import type { PhotoSelection, PickedPhoto } from '@/types/services/PhotoPicker';
import { getDeviceUtcOffsetMinutes } from '@/utils/formatDates';

/** Decoders and sharing hold a whole file in memory. */
export const MAX_PHOTO_SIZE_BYTES = 100_000_000;

/** Keeps every pixel of a 24-megapixel photo, and bounds the bitmap of a larger one. */
const CONVERSION_OPTIONS: ResizeOptions = { maxEdgeLength: 6000, quality: 0.92 };

export type PhotoImportResult = TransferResult<PickedPhoto> &
  Pick<PhotoSelection, 'isLocationWithheld'>;

/**
 * Opens the picker and imports its photos into the list, or into Unassigned without `listId`.
 * Each photo is imported wholly or not at all.
 */
export async function importPhotos(
  context: SystemContext,
  listId: string | undefined,
  monitor: TaskMonitor
): Promise<PhotoImportResult> {
  const { database, services } = context;
  const targetListId = listId ?? (await getUnassignedListId(database));

  async function pickAndImportPhotos(directory: string): Promise<PhotoImportResult> {
    const { photos, isLocationWithheld } = await services.photoPicker.pickPhotos(directory);
    const result = await runTransfer(services.files, photos, monitor, async (photo) =>
      importPhotoFile(context, await photo.loadFile(), targetListId)
    );
    return { ...result, isLocationWithheld };
  }

  return detectFullDisk(services.files, () =>
    runWithTemporaryDirectory(services, pickAndImportPhotos)
  );
}

async function importPhotoFile(
  { database, services }: SystemContext,
  path: string,
  listId: string
): Promise<void> {
  const source = await openImageFile(services, path);
  // Read before the conversion, which drops EXIF on iOS.
  const metadata = await readPhotoFileMetadata(services.files, path);
  const jpeg = await convertToJpeg(services, source);
  const filePath = generatePictureFilePath(services);
  await runWithStagedFiles(database, [filePath], async () => {
    await storePictureFile(services, jpeg, filePath);
    await createPicture(database, {
      ...getTakenTime(metadata),
      listId,
      entryId: null,
      filePath,
      width: jpeg.width,
      height: jpeg.height,
      lat: metadata.lat,
      lon: metadata.lon,
      accuracyM: metadata.accuracyM,
      origin: 'imported',
      caption: null,
    });
  });
}

async function openImageFile({ files, imageEditor }: Services, path: string): Promise<ImageFile> {
  const { sizeBytes } = await files.getFileStats(path);
  if (sizeBytes > MAX_PHOTO_SIZE_BYTES) {
    const message = `sizeBytes must be at most ${MAX_PHOTO_SIZE_BYTES}, got ${sizeBytes}`;
    throw new TransferError('tooLarge', message);
  }
  try {
    return { path, ...(await imageEditor.getImageSize(path)) };
  } catch (error) {
    throw new TransferError('undecodable', `getImageSize failed for ${path}: ${error}`);
  }
}

/** Returns `source` when it is a JPEG. Otherwise deletes it once it is converted. */
async function convertToJpeg(
  { files, imageEditor }: Services,
  source: ImageFile
): Promise<ImageFile> {
  if (await isJpegFile(files, source.path)) {
    return source;
  }
  const jpeg = await imageEditor.resizeImage(source, CONVERSION_OPTIONS);
  // Beside `source`, the JPEG is deleted with the temporary directory if the import fails.
  const path = `${source.path}.converted.jpg`;
  await files.moveFile(jpeg.path, path);
  await files.deletePath(source.path);
  return { ...jpeg, path };
}

/** Without an offset in the file, the device's is assumed. Any offset keeps the wall-clock time. */
function getTakenTime(metadata: PhotoMetadata): Pick<Picture, 'takenAt' | 'utcOffsetMinutes'> {
  const { localDateTime } = metadata;
  if (localDateTime === null) {
    const takenAt = Date.now();
    return { takenAt, utcOffsetMinutes: getDeviceUtcOffsetMinutes(takenAt) };
  }
  // Historical offsets can include seconds.
  const utcOffsetMinutes =
    metadata.utcOffsetMinutes ??
    Math.round(getDeviceUtcOffsetMinutes(parseISO(localDateTime).getTime()));
  const takenAt = Date.parse(`${localDateTime}Z`) - utcOffsetMinutes * millisecondsInMinute;
  return { takenAt, utcOffsetMinutes };
}
