import { screen } from '@testing-library/react-native';
import { createMarkerDevice, readSavedMarkers } from 'test/helpers/markerScreens';
import { enterText, pressButton, renderApp } from 'test/helpers/renderApp';
import { createTestPicture } from 'test/helpers/testRecords';

async function openPictureMenu() {
  const device = await createMarkerDevice([], { lat: 0, lon: 0 });
  await createTestPicture(device, { lat: 0.002, lon: 0, accuracyM: 9 });
  await renderApp(device);
  await pressButton('Unassigned');
  await pressButton(/^Unlabelled picture/);
  await pressButton('More actions');
  return device;
}

test('a marker at a picture in Unassigned goes to the chosen list', async () => {
  const device = await openPictureMenu();

  await pressButton('Add marker here');
  await pressButton(/Ridge Walk/);
  await enterText('Title', 'Seep');
  await pressButton('Save marker');

  expect(await readSavedMarkers(device)).toMatchObject([
    { listId: device.listId, lat: 0.002, lon: 0, accuracyM: 9, visibility: 'private' },
  ]);
});

test('Find again leads to where the picture was taken', async () => {
  await openPictureMenu();

  await pressButton('Find again');

  expect(screen.getByText('222 m')).toBeOnTheScreen();
});
