import { createTestContext } from 'test/helpers/testDevice';
import { insertTestPictures } from 'test/helpers/testPictures';
import { createTestListPlant, createTestPicture } from 'test/helpers/testRecords';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { getPlantListDetails, getUnassignedList } from '@/systems/lists/PlantListQueries';
import { createPlantList } from '@/systems/lists/PlantLists';
import {
  getGalleryCounts,
  getPictureCount,
  getPictureDetails,
} from '@/systems/pictures/PictureQueries';
import {
  deletePictures,
  labelPictures,
  movePictures,
  setListCover,
  setPictureCaption,
} from '@/systems/pictures/Pictures';
import { TaskCancelledError } from '@/systems/tasks/Tasks';

async function createContextWithList() {
  const context = await createTestContext();
  const list = await createPlantList(context.database, { name: 'Ridge Walk' });
  const entry = await findOrCreateEntry(context.database, { scientificName: 'Viola glabella' });
  return { context, database: context.database, listId: list.id, entryId: entry.id };
}

async function createListWithCover() {
  const { context, database, listId } = await createContextWithList();
  const cover = await createTestPicture(context, { listId, takenAt: 1000 });
  const latest = await createTestPicture(context, { listId, takenAt: 2000 });
  await setListCover(database, listId, cover.id);
  return { database, listId, cover, latest };
}

test('moving a labelled picture adds its plant to the list as seen', async () => {
  const { context, database, listId, entryId } = await createContextWithList();
  const picture = await createTestPicture(context, { entryId });

  await movePictures(database, [picture.id], listId);

  expect(await getPlantListDetails(database, listId)).toMatchObject({
    pictureCount: 1,
    plantCount: 1,
    seenPlantCount: 1,
  });
});

test('labelling marks a plant that is already in the list as seen', async () => {
  const { context, database, listId } = await createContextWithList();
  const entry = await createTestListPlant(database, listId, { scientificName: 'Rosa nutkana' });
  const picture = await createTestPicture(context, { listId });

  await labelPictures(database, [picture.id], entry.id);

  expect(await getPlantListDetails(database, listId)).toMatchObject({
    plantCount: 1,
    seenPlantCount: 1,
    unlabelledPictureCount: 0,
  });
});

test('labelling in Unassigned counts the plant in the Gallery but adds no list plant', async () => {
  const { context, database, entryId } = await createContextWithList();
  const picture = await createTestPicture(context);

  await labelPictures(database, [picture.id], entryId);

  expect(await getGalleryCounts(database)).toEqual({ pictureCount: 1, plantCount: 1 });
  expect(await getUnassignedList(database)).toMatchObject({ plantCount: 0 });
});

test('the chosen cover replaces the latest picture', async () => {
  const { database, listId, cover } = await createListWithCover();

  expect((await getPlantListDetails(database, listId)).coverFilePath).toBe(cover.filePath);
});

test('moving the cover to another list makes the latest picture the cover', async () => {
  const { database, listId, cover, latest } = await createListWithCover();
  const otherList = await createPlantList(database, { name: 'Back Garden' });

  await movePictures(database, [cover.id], otherList.id);

  expect((await getPlantListDetails(database, listId)).coverFilePath).toBe(latest.filePath);
});

test('deleting the cover makes the latest picture the cover', async () => {
  const { database, listId, cover, latest } = await createListWithCover();

  await deletePictures(database, [cover.id]);

  expect((await getPlantListDetails(database, listId)).coverFilePath).toBe(latest.filePath);
});

test('a move reports progress by batch and moves every picture', async () => {
  const { database, listId } = await createContextWithList();
  const pictureIds = await insertTestPictures(database, 2500);
  const reportProgress = jest.fn();

  await movePictures(database, pictureIds, listId, { reportProgress, isCancelled: () => false });

  expect(reportProgress.mock.calls.map(([progress]) => progress.completedCount)).toEqual([
    1000, 2000, 2500,
  ]);
  expect(await getPictureCount(database, { listId })).toBe(2500);
});

test('cancelling a deletion during its second batch deletes nothing', async () => {
  const { database } = await createContextWithList();
  const pictureIds = await insertTestPictures(database, 2500);
  const isCancelled = jest.fn().mockReturnValueOnce(false).mockReturnValue(true);

  const deletion = deletePictures(database, pictureIds, { reportProgress: jest.fn(), isCancelled });

  await expect(deletion).rejects.toThrow(TaskCancelledError);
  expect(await getPictureCount(database, {})).toBe(2500);
});

test('a blank caption is removed', async () => {
  const context = await createTestContext();
  const picture = await createTestPicture(context, { caption: 'Seed pods' });

  await setPictureCaption(context.database, picture.id, { caption: '  ' });

  expect(await getPictureDetails(context.database, picture.id)).toMatchObject({ caption: null });
});
