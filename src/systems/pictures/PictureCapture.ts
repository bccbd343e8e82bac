import type { Database } from '@/systems/database/Database';
import { insertRows } from '@/systems/database/Statements';
import { getUnassignedListId } from '@/systems/lists/PlantListQueries';
import {
  type LocationResult,
  type LocationSession,
  startLocationSession,
} from '@/systems/location/LocationSession';
import {
  deletePictureFile,
  generatePictureFilePath,
  storePictureFile,
} from '@/systems/pictures/PictureFiles';
import { createPicture, setPictureLocation } from '@/systems/pictures/Pictures';
import type { SystemContext } from '@/systems/SystemContext';
import { detectFullDisk } from '@/systems/storage/StorageErrors';
import { deletePathIfExists } from '@/systems/storage/TemporaryFiles';
import type { Picture, Timestamp } from '@/types/Models';
import type { CameraRefusal } from '@/types/services/Camera';
import type { ImageFile } from '@/types/services/ImageEditor';
import { getDeviceUtcOffsetMinutes } from '@/utils/formatDates';

export interface CaptureTarget {
  /** Defaults to Unassigned. */
  listId?: string;
  /** Labels the picture with this plant. */
  entryId?: string;
}

export type PictureDestination = Pick<Picture, 'filePath' | 'listId' | 'entryId'>;

export interface PendingCapture extends PictureDestination {
  openedAt: Timestamp;
}

export interface SavedCapture {
  status: 'saved';
  picture: Picture;
  /** Resolves once the fix is stored with the picture, or it is known that there is none. */
  locationResult: Promise<LocationResult>;
}

/** Opens the camera and saves its picture without waiting for GPS. A failure leaves nothing. */
export async function capturePicture(
  context: SystemContext,
  target: CaptureTarget
): Promise<SavedCapture | CameraRefusal> {
  const { database, services } = context;
  const capture: PendingCapture = {
    filePath: generatePictureFilePath(services),
    listId: target.listId ?? (await getUnassignedListId(database)),
    entryId: target.entryId ?? null,
    openedAt: Date.now(),
  };
  const locationSession = await startLocationSession(services.location);
  let isSaved = false;
  try {
    await savePendingCapture(database, capture);
    const result = await detectFullDisk(services.files, () =>
      runCamera(context, capture, locationSession)
    );
    isSaved = result.status === 'saved';
    return result;
  } finally {
    if (!isSaved) {
      locationSession.endSession();
      await discardPendingCapture(context, capture);
    }
  }
}

/** Stores the file of a camera photo and then its row, without a location. */
export async function saveCameraPhoto(
  { database, services }: SystemContext,
  photo: ImageFile,
  destination: PictureDestination,
  takenAt: Timestamp
): Promise<Picture> {
  await storePictureFile(services, photo, destination.filePath);
  return createPicture(database, {
    listId: destination.listId,
    entryId: destination.entryId,
    filePath: destination.filePath,
    width: photo.width,
    height: photo.height,
    takenAt,
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(takenAt),
    lat: null,
    lon: null,
    accuracyM: null,
    origin: 'camera',
    caption: null,
  });
}

async function runCamera(
  context: SystemContext,
  capture: PendingCapture,
  locationSession: LocationSession
): Promise<SavedCapture | CameraRefusal> {
  const cameraResult = await context.services.camera.capturePhoto();
  if (cameraResult.status !== 'captured') {
    return cameraResult;
  }
  const takenAt = Date.now();
  const pendingLocation = locationSession.acquireFix(takenAt);
  try {
    const picture = await saveCameraPhoto(context, cameraResult.photo, capture, takenAt);
    const locationResult = attachLocation(context.database, picture.id, pendingLocation);
    return { status: 'saved', picture, locationResult };
  } catch (error) {
    await deletePathIfExists(context.services.files, cameraResult.photo.path);
    throw error;
  }
}

async function attachLocation(
  database: Database,
  pictureId: string,
  pendingLocation: Promise<LocationResult>
): Promise<LocationResult> {
  const result = await pendingLocation;
  if (result.status === 'located') {
    await setPictureLocation(database, pictureId, result.fix);
  }
  return result;
}

/** Android may end the process while the camera is open; the next launch reads this row. */
function savePendingCapture(database: Database, capture: PendingCapture): Promise<void> {
  const columnNames = ['filePath', 'listId', 'entryId', 'openedAt'] as const;
  return database.runTransaction((transaction) =>
    insertRows(transaction, 'pendingCaptures', columnNames, [capture])
  );
}

/** Removes a capture that produced no picture row. Files go first, to free space for the commit. */
export async function discardPendingCapture(
  { database, services }: SystemContext,
  { filePath }: PendingCapture
): Promise<void> {
  await deletePictureFile(services.files, filePath);
  await database.runTransaction((transaction) =>
    transaction.executeStatement('DELETE FROM pendingCaptures WHERE filePath = ?', [filePath])
  );
}
