import { createTestContext } from 'test/helpers/testDevice';
import { createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { geocodeNextBatch } from '@/systems/geocoding/GeocodeBatches';
import { getPlantListDetails, getUnassignedListId } from '@/systems/lists/PlantListQueries';
import { createPlantList } from '@/systems/lists/PlantLists';
import { getMarkerDraft } from '@/systems/markers/MarkerDraft';
import { getMarkerDetails, getMarkerPage } from '@/systems/markers/MarkerQueries';
import { updateMarker } from '@/systems/markers/Markers';

async function createLabelledMarker() {
  const context = await createTestContext();
  const list = await createPlantList(context.database, { name: 'Ridge Walk' });
  const marker = await createTestMarker(context.database, list.id, {
    lat: 45.7163,
    lon: -121.7017,
  });
  await geocodeNextBatch(context, 'first');
  return { database: context.database, list, marker };
}

test.each([
  [{ title: 'Renamed' }, 'Near Carson, Washington'],
  [{ lon: -120 }, null],
])('after the change %j, the place label is %j', async (change, expectedLabel) => {
  const { database, marker } = await createLabelledMarker();

  await updateMarker(database, marker.id, { ...marker, ...change });

  expect(await getMarkerDetails(database, marker.id)).toMatchObject({
    ...change,
    placeLabel: expectedLabel,
  });
});

test('a marker that becomes a sighting adds its plant to the list as seen', async () => {
  const { database, list, marker } = await createLabelledMarker();
  const entry = await findOrCreateEntry(database, { scientificName: 'Lilium columbianum' });

  await updateMarker(database, marker.id, { ...marker, kind: 'sighting', entryId: entry.id });

  expect(await getPlantListDetails(database, list.id)).toMatchObject({ seenPlantCount: 1 });
});

test.each([
  ['Lilium parviflorum', 'Lilium columbianum'],
  ['Seep', 'Seep'],
])('renaming its plant turns the title "%s" into "%s"', async (title, expectedTitle) => {
  const { database, list } = await createLabelledMarker();
  const entry = await findOrCreateEntry(database, { scientificName: 'Lilium parviflorum' });
  const marker = await createTestMarker(database, list.id, { title, entryId: entry.id });

  await database.runTransaction((transaction) =>
    transaction.executeStatement(
      "UPDATE dictionaryEntries SET scientificName = 'Lilium columbianum'"
    )
  );

  expect(await getMarkerDetails(database, marker.id)).toMatchObject({ title: expectedTitle });
});

test('markers are listed newest first, and undated ones last', async () => {
  const { database, list } = await createLabelledMarker();
  await createTestMarker(database, list.id, { title: 'Undated', observedAt: null });
  await createTestMarker(database, list.id, { title: 'From 1950', observedAt: Date.UTC(1950, 0) });

  const markers = await getMarkerPage(database, { limit: 10, offset: 0 }, { listId: list.id });

  expect(markers.map(({ title }) => title)).toEqual(['Creek crossing', 'From 1950', 'Undated']);
});

test('Unassigned accepts no marker', async () => {
  const { database } = await createTestContext();
  const listId = await getUnassignedListId(database);

  await expect(createTestMarker(database, listId)).rejects.toMatchObject({
    message: expect.stringContaining('cannot have markers'),
  });
});

test('a draft at a picture takes its location and time', async () => {
  const context = await createTestContext();
  const location = { lat: 45.123456, lon: -121.5, accuracyM: 9 };
  const picture = await createTestPicture(context, { ...location, takenAt: 1_000_000 });

  const draft = await getMarkerDraft(context.database, { pictureId: picture.id });

  expect(draft).toMatchObject({
    sourceLocation: location,
    observedAt: 1_000_000,
    pictureId: picture.id,
  });
});
