import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, settleApp } from 'test/helpers/renderApp';
import {
  addCameraSizePictures,
  createListContext,
  type ListContext,
  unzipFiles,
} from 'test/helpers/testExports';
import { createTestListPlant, createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';

const PRIVATE_LOCATION = { lat: 45, lon: -121 };
const DISTANT_LOCATION = { lat: 46, lon: -120, accuracyM: 5 };

let context: ListContext;

beforeEach(async () => {
  context = await createListContext();
  await createTestMarker(context.database, context.listId, {
    ...PRIVATE_LOCATION,
    visibility: 'private',
  });
});

function addPicture(fields = {}) {
  return createTestPicture(context, { listId: context.listId, ...fields });
}

async function openSheet(...buttonNames) {
  await renderApp(context);
  for (const name of [/^Ridge Walk/, ...buttonNames]) {
    await pressButton(name);
  }
}

async function readSharedLocations() {
  // JSZip schedules its work on the fake clock.
  const [entries] = await Promise.all([unzipFiles(context.host.sharedFiles[0].bytes), settleApp()]);
  return JSON.parse(entries['list.json']).pictures.map((picture) => picture.location);
}

test.each([[['Share']], [['More actions', 'Export CSV']], [['More actions', 'Print']]])(
  '%j shows the private marker count before anything leaves the device',
  async (buttonNames) => {
    await openSheet(...buttonNames);

    expect(screen.getByText('1 private marker excluded')).toBeOnTheScreen();
    expect(context.host).toMatchObject({ sharedFiles: [], printedPages: [] });
  }
);

test('a package has no picture locations by default', async () => {
  await addPicture(DISTANT_LOCATION);
  await openSheet('Share');

  await pressButton('Share');

  expect(await readSharedLocations()).toEqual([null]);
});

test('with locations on, the sheet counts the pictures that go without theirs', async () => {
  await addPicture({ ...DISTANT_LOCATION, takenAt: 0 });
  await addPicture(PRIVATE_LOCATION);
  await openSheet('Share');

  await pressControl('switch', 'Include where pictures were taken');
  expect(screen.getByText(/^1 picture that .* goes without its location/)).toBeOnTheScreen();
  await pressButton('Share');

  expect(await readSharedLocations()).toEqual([DISTANT_LOCATION, null]);
});

test('Share can send the CSV files alone', async () => {
  await openSheet('Share');

  await pressControl('radio', /^CSV files only/);
  await pressButton('Share');

  expect(context.host.sharedFiles.map((file) => file.name)).toEqual([
    'Ridge Walk plants.csv',
    'Ridge Walk markers.csv',
  ]);
});

test('a missing picture is reported and does not block the share', async () => {
  const { files } = context.services;
  await files.deletePath(getOriginalPath(files, (await addPicture()).filePath));
  await openSheet('Share');
  expect(screen.getByText('1 picture left out')).toBeOnTheScreen();

  await pressButton('Share');

  expect(context.host.sharedFiles).toHaveLength(1);
  expect(screen.getByRole('alert')).toHaveTextContent(/1 picture left out/);
});

test('a list above the size limit is offered with smaller pictures', async () => {
  await addCameraSizePictures(context, 600);
  await openSheet('Share');
  expect(screen.getByText('Whole list · 2.4 GB')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();

  await pressButton('Use smaller pictures');

  expect(screen.getByRole('radio', { name: /About 288 MB/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('a list without public markers says so and offers no GPX file', async () => {
  await openSheet('More actions', /^Export GPX/);

  expect(screen.getByText('No public markers')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export GPX' })).toBeNull();
});

test('Print embeds thumbnails only on request', async () => {
  const entry = await createTestListPlant(context.database, context.listId, {
    scientificName: 'Rosa nutkana',
  });
  await addPicture({ entryId: entry.id });
  await openSheet('More actions', 'Print', 'Print', 'More actions', 'Print');

  await pressControl('switch', /^Include thumbnails/);
  await pressButton('Print');

  expect(context.host.printedPages.map((html) => html.includes('<img'))).toEqual([false, true]);
});
