import { createPlantList } from '@/systems/lists/PlantLists';
import { pressButton, pressControl, renderApp } from './renderApp';
import { createTestContext, launchSystems } from './testDevice';
import { createTestMarker } from './testRecords';

/** A device with the list "Ridge Walk", which has one marker for each item of `markers`. */
export async function createMarkerDevice(markers = [], state = {}) {
  const device = await createTestContext(state);
  const list = await createPlantList(device.database, { name: 'Ridge Walk' });
  for (const fields of markers) {
    await createTestMarker(device.database, list.id, fields);
  }
  return { ...device, listId: list.id };
}

/** Goes from Home to the marker side of "Ridge Walk". */
export async function openMarkerView() {
  await pressButton(/Ridge Walk/);
  await pressControl('radio', /^Markers/);
}

export async function renderMarkerView(markers = [], state = {}) {
  const device = await renderApp(await createMarkerDevice(markers, state));
  await openMarkerView();
  return device;
}

/** Reads the markers through a new connection, as the next launch would. */
export async function readSavedMarkers(device) {
  const { database } = await launchSystems(device);
  return database.selectRows('SELECT * FROM markers ORDER BY rowid');
}
