import { createPlantList } from '@/systems/lists/PlantLists';
import { pressButton, renderApp } from './renderApp';
import { createTestContext } from './testDevice';
import { createTestPicture } from './testRecords';

/** Launches the app and opens the menu of a list with `pictureCount` pictures. */
export async function openListMenu(pictureCount, deviceState = {}) {
  const context = await createTestContext(deviceState);
  const list = await createPlantList(context.database, { name: 'Ridge Walk' });
  for (let index = 0; index < pictureCount; index += 1) {
    await createTestPicture(context, { listId: list.id });
  }
  await renderApp(context);
  await pressButton(/^Ridge Walk/);
  await pressButton('More actions');
  return context;
}
