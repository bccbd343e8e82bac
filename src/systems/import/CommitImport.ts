import type { Transaction } from '@/systems/database/Database';
import { mergeImportedEntries } from '@/systems/dictionary/EntryMerge';
import { foldName } from '@/systems/dictionary/EntryRows';
import type { DraftPicture, ImportDraft } from '@/systems/import/ImportDraft';
import { FileRefusedError } from '@/systems/import/ImportErrors';
import { completeImportJob } from '@/systems/import/ImportJobs';
import { insertListPlants } from '@/systems/lists/ListPlants';
import { insertPlantList } from '@/systems/lists/PlantLists';
import { insertMarkers } from '@/systems/markers/Markers';
import { runWithStagedFiles } from '@/systems/pictures/FileJournal';
import {
  generatePictureFilePath,
  getOriginalPath,
  storePictureFile,
} from '@/systems/pictures/PictureFiles';
import { insertPictures } from '@/systems/pictures/Pictures';
import type { SystemContext } from '@/systems/SystemContext';
import { detectFullDisk } from '@/systems/storage/StorageErrors';
import { createBatchRunner } from '@/systems/tasks/Batches';
import { type TaskMonitor, throwIfCancelled } from '@/systems/tasks/Tasks';
import type { ImportJob, PlantList } from '@/types/Models';
import type { Services } from '@/types/Services';

type StagedPicture = DraftPicture & { id: string; filePath: string };

interface StagedDraft extends ImportDraft {
  pictures: StagedPicture[];
}

/** Returns the pictures with the size that each file really has. */
async function storePictureFiles(
  services: Services,
  pictures: StagedPicture[],
  monitor: TaskMonitor
): Promise<StagedPicture[]> {
  const storedPictures: StagedPicture[] = [];
  for (const picture of pictures) {
    throwIfCancelled(monitor);
    const path = getOriginalPath(services.files, picture.filePath);
    await picture.writeFile(path);
    const size = await services.imageEditor.getImageSize(path).catch((error) => {
      throw new FileRefusedError('damagedPicture', String(error));
    });
    await storePictureFile(services, { ...size, path }, picture.filePath);
    storedPictures.push({ ...picture, ...size });
    monitor.reportProgress({ completedCount: storedPictures.length, totalCount: pictures.length });
  }
  return storedPictures;
}

function getIndexedId(ids: (string | undefined)[], index: number): string {
  const id = ids[index];
  if (id === undefined) {
    throw new RangeError(`index must be in [0, ${ids.length}), got ${index}`);
  }
  return id;
}

async function insertRecords(
  transaction: Transaction,
  { id: listId, createdAt }: PlantList,
  { entries, plants, pictures, markers }: StagedDraft,
  source: ImportJob['kind'],
  monitor: TaskMonitor
): Promise<void> {
  const recordCount = entries.length + plants.length + pictures.length + markers.length;
  const runInBatches = createBatchRunner(monitor, recordCount);
  const pictureIds = pictures.map((picture) => picture.id);
  const entryIds: (string | undefined)[] = [];

  await runInBatches(entries, async (batch) => {
    const idsByName = await mergeImportedEntries(transaction, batch, source);
    entryIds.push(...batch.map((entry) => idsByName.get(foldName(entry.scientificName))));
  });
  await runInBatches(plants, (batch) => {
    const rows = batch.map(({ entryIndex, notes }) => ({
      id: transaction.generateId(),
      listId,
      entryId: getIndexedId(entryIds, entryIndex),
      notes,
      addedAt: createdAt,
      firstObservedAt: null,
    }));
    return insertListPlants(transaction, rows);
  });
  await runInBatches(pictures, (batch) => {
    const rows = batch.map((picture) => ({
      ...picture,
      listId,
      entryId: picture.entryIndex === null ? null : getIndexedId(entryIds, picture.entryIndex),
    }));
    return insertPictures(transaction, rows);
  });
  // Ascending ids fill the primary key's pages in order; random ones rewrite them at each batch.
  const markerIds = markers.map(() => transaction.generateId()).sort();
  await runInBatches([...markers.entries()], (batch) => {
    const rows = batch.map(([markerIndex, marker]) => ({
      ...marker,
      id: getIndexedId(markerIds, markerIndex),
      listId,
      entryId: marker.entryIndex === null ? null : getIndexedId(entryIds, marker.entryIndex),
      pictureId:
        marker.pictureIndex === null ? null : getIndexedId(pictureIds, marker.pictureIndex),
      isGeocodePending: marker.placeLabel === null,
    }));
    return insertMarkers(transaction, rows);
  });
}

async function insertDraft(
  transaction: Transaction,
  job: ImportJob,
  draft: StagedDraft,
  monitor: TaskMonitor
): Promise<PlantList> {
  const list = await insertPlantList(transaction, draft.list);
  await insertRecords(transaction, list, draft, job.kind, monitor);
  const coverPictureId = draft.pictures.find((picture) => picture.isCover)?.id ?? null;
  await transaction.executeStatement('UPDATE plantLists SET coverPictureId = ? WHERE id = ?', [
    coverPictureId,
    list.id,
  ]);
  await completeImportJob(transaction, job.id);
  return { ...list, coverPictureId };
}

/**
 * Stores the draft's picture files, then creates its list in one transaction. `job` comes from
 * `createImportJob`. After a failure or a cancellation, no record or file of the draft remains.
 */
export function commitImport(
  { database, services }: SystemContext,
  job: ImportJob,
  draft: ImportDraft,
  monitor: TaskMonitor
): Promise<PlantList> {
  const stagedPictures = draft.pictures.map((picture) => ({
    ...picture,
    id: services.generateId(),
    filePath: generatePictureFilePath(services),
  }));
  const filePaths = stagedPictures.map((picture) => picture.filePath);
  return runWithStagedFiles(database, filePaths, async () => {
    const pictures = await detectFullDisk(services.files, () =>
      storePictureFiles(services, stagedPictures, monitor)
    );
    return database.runTransaction((transaction) =>
      insertDraft(transaction, job, { ...draft, pictures }, monitor)
    );
  });
}
