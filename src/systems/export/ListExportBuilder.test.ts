import { createListContext, type ListContext } from 'test/helpers/testExports';
import { createTestListPlant, createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { buildListExport } from '@/systems/export/ListExportBuilder';
import { createPlantList } from '@/systems/lists/PlantLists';

const PRIVATE_MARKER = { visibility: 'private', lat: 45, lon: -121 };
const DISTANT_LOCATION = { lat: 46, lon: -120, accuracyM: 5 };
const DAY_ONLY = { takenDay: '2026-06-13', time: null, location: null };

let context: ListContext;

beforeEach(async () => {
  context = await createListContext();
});

function addMarker(fields, listId = context.listId) {
  return createTestMarker(context.database, listId, fields);
}

function addPicture(fields) {
  return createTestPicture(context, { listId: context.listId, ...fields });
}

function addPlant(scientificName) {
  return createTestListPlant(context.database, context.listId, { scientificName });
}

function buildExport(pictureScope = 'withLocations') {
  return buildListExport(context.database, context.listId, pictureScope);
}

test('private markers are left out', async () => {
  await addMarker({ title: 'Trailhead' });
  await addMarker({ ...PRIVATE_MARKER, title: 'Orchids' });

  const { markers } = await buildExport();

  expect(markers.map((marker) => marker.title)).toEqual(['Trailhead']);
});

test.each([
  ['private', []],
  ['public', ['Calypso bulbosa']],
])(
  'the entries of an unlisted plant with a %s marker are %j',
  async (visibility, expectedNames) => {
    const entry = await findOrCreateEntry(context.database, { scientificName: 'Calypso bulbosa' });
    await addMarker({ kind: 'sighting', entryId: entry.id, visibility });
    await context.database.runTransaction((transaction) =>
      transaction.executeStatement('DELETE FROM listPlants')
    );

    const { entries, plants } = await buildExport();

    expect(entries.map(({ scientificName }) => scientificName)).toEqual(expectedNames);
    expect(plants).toEqual([]);
  }
);

test('a picture has its time but no location unless locations are requested', async () => {
  await addPicture({ ...DISTANT_LOCATION, utcOffsetMinutes: -420 });

  const { pictures } = await buildExport('withoutLocations');

  expect(pictures).toMatchObject([
    { time: { takenAt: Date.UTC(2026, 5, 13, 10, 42), utcOffsetMinutes: -420 }, location: null },
  ]);
});

test('a picture 251 m from a private marker keeps its location', async () => {
  await addMarker(PRIVATE_MARKER);
  await addPicture({ lat: 45.00226, lon: -121, accuracyM: 5 });

  const { pictures } = await buildExport();

  expect(pictures[0].location).toEqual({ lat: 45.00226, lon: -121, accuracyM: 5 });
});

test.each([
  ['249 m to the north', { lat: 45, lon: -121 }, { lat: 45.00224, lon: -121 }],
  ['across the antimeridian', { lat: -16.8, lon: 179.999 }, { lat: -16.8, lon: -179.999 }],
  ['across the pole', { lat: 89.999, lon: 0 }, { lat: 89.999, lon: 180 }],
])(
  'a picture near a private marker, %s, has only its day',
  async (_title, markerLocation, pictureLocation) => {
    await addMarker({ ...PRIVATE_MARKER, ...markerLocation });
    await addPicture(pictureLocation);

    expect((await buildExport()).pictures).toMatchObject([DAY_ONLY]);
  }
);

test('a picture near a private marker of another list has only its day', async () => {
  const otherList = await createPlantList(context.database, { name: 'Orchids' });
  await addMarker(PRIVATE_MARKER, otherList.id);
  await addPicture({ lat: 45.001, lon: -121 });

  expect((await buildExport()).pictures).toMatchObject([DAY_ONLY]);
});

test('a sensitive picture has no time of day when locations are not requested', async () => {
  await addMarker(PRIVATE_MARKER);
  await addPicture({ lat: 45.001, lon: -121 });

  expect((await buildExport('withoutLocations')).pictures).toMatchObject([DAY_ONLY]);
});

test('a distant picture of a plant with a private marker in this list has only its day', async () => {
  const entry = await addPlant('Calypso bulbosa');
  await addMarker({ ...PRIVATE_MARKER, kind: 'sighting', entryId: entry.id });
  await addPicture({ ...DISTANT_LOCATION, entryId: entry.id });

  expect((await buildExport()).pictures).toMatchObject([DAY_ONLY]);
});

test('a distant picture keeps its location when its plant is private in another list only', async () => {
  const entry = await addPlant('Calypso bulbosa');
  const otherList = await createPlantList(context.database, { name: 'Orchids' });
  await addMarker({ ...PRIVATE_MARKER, kind: 'sighting', entryId: entry.id }, otherList.id);
  await addPicture({ ...DISTANT_LOCATION, entryId: entry.id });

  expect((await buildExport()).pictures[0].location).toEqual(DISTANT_LOCATION);
});

test('the picture of a private marker has only its day at any distance', async () => {
  const picture = await addPicture(DISTANT_LOCATION);
  await addMarker({ ...PRIVATE_MARKER, pictureId: picture.id });

  expect((await buildExport()).pictures).toMatchObject([DAY_ONLY]);
});

test('a public marker keeps its link to an ordinary picture', async () => {
  const picture = await addPicture(DISTANT_LOCATION);
  await addMarker({ pictureId: picture.id });

  expect((await buildExport()).markers[0].pictureFilePath).toBe(picture.filePath);
});

test('a public marker loses its link to a sensitive picture', async () => {
  const picture = await addPicture({ lat: 45.001, lon: -121 });
  await addMarker(PRIVATE_MARKER);
  await addMarker({ pictureId: picture.id });

  expect((await buildExport()).markers[0].pictureFilePath).toBeNull();
});

test('the pictures of a day are ordered by id and not by time', async () => {
  const pictures = [];
  for (let hour = 1; hour <= 12; hour += 1) {
    pictures.push(await addPicture({ takenAt: Date.UTC(2026, 5, 13, hour) }));
  }
  pictures.sort((first, second) => (first.id < second.id ? -1 : 1));

  const listExport = await buildExport();

  expect(listExport.pictures.map(({ filePath }) => filePath)).toEqual(
    pictures.map(({ filePath }) => filePath)
  );
});
