import { createMarkerDevice, openMarkerView } from 'test/helpers/markerScreens';
import { pressButton, renderApp } from 'test/helpers/renderApp';
import { createTestMarker } from 'test/helpers/testRecords';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';

test.each([
  ['the marker card', [/Seep/]],
  ['the Marker Editor', [/Seep/, 'Edit']],
  ['Find again', [/Seep/, 'Find again']],
])('%s links to an image search for the plant', async (_screenName, buttonNames) => {
  const device = await createMarkerDevice();
  const entry = await findOrCreateEntry(device.database, { scientificName: 'Acer rubrum' });
  await createTestMarker(device.database, device.listId, { title: 'Seep', entryId: entry.id });
  await renderApp(device);
  await openMarkerView();
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  await pressButton('Image search');

  expect(device.host.openedUrls).toEqual([expect.stringContaining('Acer%20rubrum')]);
});
