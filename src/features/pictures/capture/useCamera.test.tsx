import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, restartApp } from 'test/helpers/renderApp';
import { createTestContext } from 'test/helpers/testDevice';
import { createTestListPlant } from 'test/helpers/testRecords';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { createPlantList } from '@/systems/lists/PlantLists';

async function openCameraFromList(deviceState = {}) {
  const context = await createTestContext(deviceState);
  const list = await createPlantList(context.database, { name: 'Ridge Walk' });
  await createTestListPlant(context.database, list.id, { scientificName: 'Viola glabella' });
  await findOrCreateEntry(context.database, { scientificName: 'Aquilegia formosa' });
  await renderApp(context);
  await pressButton('Ridge Walk');
  await pressButton('Camera');
  return context;
}

test("the plant choice offers the list's plants first", async () => {
  await openCameraFromList();

  const names = screen.getAllByText(/Viola|Aquilegia/).map((text) => text.props.children);

  expect(names).toEqual(['Viola glabella', 'Aquilegia formosa']);
});

test('a label adds the plant to the list', async () => {
  await openCameraFromList();

  await pressButton('Aquilegia formosa');
  await pressButton('Back');

  expect(screen.getByText('2 plants · 1 picture')).toBeOnTheScreen();
});

test('skipping the plant choice keeps the picture unlabelled', async () => {
  await openCameraFromList();

  await pressButton('Skip');

  expect(screen.getByRole('button', { name: 'Unlabelled pictures' })).toBeOnTheScreen();
});

test('the plant choice opens while GPS is still searching', async () => {
  await openCameraFromList({ gps: 'none' });

  expect(screen.getByText('Saved · Finding location…')).toBeOnTheScreen();
});

test('a banner appears when no fix arrives within 15 s', async () => {
  await openCameraFromList({ gps: 'none' });

  await advanceTime(15_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/No GPS signal/);
});

test("a denied camera leads to the phone's Settings", async () => {
  const { host } = await openCameraFromList({ camera: 'denied' });

  await pressButton('Open Settings');

  expect(host.appSettingsOpenCount).toBe(1);
});

test('a full disk shows "Not enough space"', async () => {
  await openCameraFromList({ disk: 'full' });

  expect(screen.getByRole('alert', { name: 'Not enough space' })).toBeOnTheScreen();
});

test('a picture taken during process death is recovered into its list without a fix', async () => {
  const context = await openCameraFromList({ camera: 'processDeath' });

  await restartApp(context);
  await pressButton('Ridge Walk');
  await pressButton('Unlabelled pictures');
  await pressButton(/^Unlabelled picture/);

  expect(screen.getByText('No location')).toBeOnTheScreen();
});
