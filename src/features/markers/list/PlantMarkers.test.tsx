import { screen } from '@testing-library/react-native';
import { createMarkerDevice, readSavedMarkers } from 'test/helpers/markerScreens';
import { pressButton, renderApp } from 'test/helpers/renderApp';
import { createTestListPlant, createTestMarker } from 'test/helpers/testRecords';

async function openPlant(markerCount) {
  const device = await createMarkerDevice([{ title: 'Colony of another plant' }]);
  const { database, listId } = device;
  const entry = await createTestListPlant(database, listId, { scientificName: 'Rosa nutkana' });
  for (let index = 0; index < markerCount; index += 1) {
    await createTestMarker(database, listId, { title: 'Colony', entryId: entry.id });
  }
  await renderApp(device);
  await pressButton(/Ridge Walk/);
  await pressButton(/Rosa nutkana/);
  return { device, entry };
}

test('Add marker starts a sighting of the plant', async () => {
  const { device, entry } = await openPlant(0);

  await pressButton('Add marker');
  await pressButton('Save marker');

  const markers = await readSavedMarkers(device);
  expect(markers.at(-1)).toMatchObject({ title: 'Rosa nutkana', entryId: entry.id });
});

test('markers beyond the first three are listed in a sheet', async () => {
  await openPlant(4);
  expect(screen.getAllByRole('button', { name: /Colony/ })).toHaveLength(3);

  await pressButton('Show all markers');

  expect(screen.getAllByRole('button', { name: /Colony/ })).toHaveLength(4);
});
