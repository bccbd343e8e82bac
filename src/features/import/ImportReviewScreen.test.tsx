import { screen } from '@testing-library/react-native';
import { encodeText, queueImportFile } from 'test/helpers/importFiles';
import { enterText, pressButton, pressControl, renderApp } from 'test/helpers/renderApp';
import { createTestContext, launchSystems, listFilePaths } from 'test/helpers/testDevice';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { createPlantList } from '@/systems/lists/PlantLists';

const PLANT_CSV = 'scientific_name,lat,lon\nAcer rubrum,46.5,-121.5\nCarex stricta,,';
const LATIN_1_CSV = encodeText('scientific_name,common_name\nAcer rubrum,érable rouge', 'latin1');

async function openReview(contents, { menuLabel = /^Import CSV/, context } = {}) {
  const device = await renderApp(context);
  queueImportFile(device, contents, 'ridge_walk.csv');
  await pressButton('Import');
  await pressButton(menuLabel);
  return device;
}

async function selectStoredRows(device, sql) {
  const { database } = await launchSystems(device);
  return database.selectRows(sql);
}

test('counts new and known plants', async () => {
  const context = await createTestContext();
  await findOrCreateEntry(context.database, { scientificName: 'ACER RUBRUM' });

  await openReview(PLANT_CSV, { context });

  expect(screen.getByLabelText('2 plants, 1 new')).toBeOnTheScreen();
  expect(screen.getByText('Known')).toBeOnTheScreen();
});

test('a plant can be looked up before it is imported', async () => {
  const { host } = await openReview(PLANT_CSV);

  await pressControl('link', 'Look up Acer rubrum');
  await pressButton('Image search');

  expect(host.openedUrls).toEqual([expect.stringContaining('Acer%20rubrum')]);
});

test('Confirm uses the edited list name and keeps markers Private', async () => {
  const device = await openReview(PLANT_CSV);

  await enterText('List name', 'North slope');
  await pressButton('Confirm');

  expect(
    await selectStoredRows(
      device,
      'SELECT name, privateMarkerCount FROM plantLists WHERE NOT isUnassigned'
    )
  ).toEqual([{ name: 'North slope', privateMarkerCount: 1 }]);
});

test('Confirm asks for a missing list name', async () => {
  await openReview(PLANT_CSV);

  await enterText('List name', ' ');
  await pressButton('Confirm');

  expect(screen.getByText('Give the list a name.')).toBeOnTheScreen();
});

test.each([
  [/^Import CSV/, /^Make markers Public/],
  [/^Import herbarium CSV/, /^Add locations as markers/],
])('under %s, the switch stores Public markers', async (menuLabel, switchLabel) => {
  const device = await openReview(PLANT_CSV, { menuLabel });

  await pressControl('switch', switchLabel);
  await pressButton('Confirm');

  expect(await selectStoredRows(device, 'SELECT visibility FROM markers')).toEqual([
    { visibility: 'public' },
  ]);
});

test('a herbarium import adds no markers by default', async () => {
  const device = await openReview(PLANT_CSV, { menuLabel: /^Import herbarium CSV/ });

  await pressButton('Confirm');

  expect(
    await selectStoredRows(
      device,
      'SELECT plantCount, markerCount FROM plantLists WHERE NOT isUnassigned'
    )
  ).toEqual([{ plantCount: 2, markerCount: 0 }]);
});

test('closing the review deletes its file and stores only a cancelled job', async () => {
  const device = await openReview(PLANT_CSV);

  await pressButton('Close');

  expect(listFilePaths(device, device.services.files.cacheDirectory)).toEqual([]);
  expect(
    await selectStoredRows(
      device,
      'SELECT status, entryCount, createdFreeLists FROM importJobs, dictionaryCounts, quota'
    )
  ).toEqual([{ status: 'cancelled', entryCount: 0, createdFreeLists: 0 }]);
});

test('at the quota, Confirm opens Upgrade and the review is there after the purchase', async () => {
  const context = await createTestContext();
  for (const name of ['Garden', 'Meadow', 'Creek']) {
    await createPlantList(context.database, { name });
  }
  await openReview(PLANT_CSV, { context });
  await enterText('List name', 'North slope');

  await pressButton('Confirm');
  await pressButton(/^Unlock/);

  expect(await screen.findByLabelText('List name')).toHaveDisplayValue('North slope');
  await pressButton('Confirm');
  expect(screen.getByText('List imported')).toBeOnTheScreen();
});

test('Confirm is disabled when no row is valid', async () => {
  await openReview('scientific_name,family\n,Rosaceae');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('the user picks the name column when none is recognised', async () => {
  await openReview('id;plante\n1;Allium sativum');

  await pressButton(/^plante/);

  expect(screen.getByLabelText('1 plant, 1 new')).toBeOnTheScreen();
  expect(screen.getByText('Allium sativum')).toBeOnTheScreen();
});

test('one tap reads an undecoded file as Western European', async () => {
  await openReview(LATIN_1_CSV);
  expect(screen.getByText(/row 2 reads “\uFFFDrable rouge”/)).toBeOnTheScreen();

  await pressButton('Western European');

  expect(screen.getByLabelText('1 valid row')).toBeOnTheScreen();
  expect(screen.getByText('érable rouge')).toBeOnTheScreen();
});

test('changing a wrong encoding keeps the typed list name', async () => {
  await openReview(LATIN_1_CSV);
  await pressButton(/^Cyrillic/);
  await enterText('List name', 'Jardin');

  await pressButton(/^Text encoding/);
  await pressButton('Western European');

  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Jardin');
});

test('a refused file can be replaced without leaving the review', async () => {
  const device = await openReview('');
  expect(screen.getByText('This file is empty')).toBeOnTheScreen();
  queueImportFile(device, PLANT_CSV);

  await pressButton('Choose another file');

  expect(screen.getByLabelText('2 valid rows')).toBeOnTheScreen();
});

test('the shared template imports without errors', async () => {
  const device = await renderApp();
  await pressButton('Import');
  await pressButton(/^Share a template CSV/);
  device.host.filesToPick.push(...device.host.sharedFiles);

  await pressButton('Import');
  await pressButton(/^Import CSV/);

  expect(screen.getByLabelText('2 valid rows')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 errors')).toBeOnTheScreen();
});
