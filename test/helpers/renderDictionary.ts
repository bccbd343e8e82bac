import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { createPlantList } from '@/systems/lists/PlantLists';
import { pressControl, renderApp } from './renderApp';
import { createTestContext } from './testDevice';
import { createTestListPlant, createTestPicture } from './testRecords';

/** Opens the Dictionary tab in June, with one pictured plant of Ridge Walk and one unused entry. */
export async function renderDictionary(deviceState = {}) {
  const context = await createTestContext(deviceState);
  const { id: listId } = await createPlantList(context.database, { name: 'Ridge Walk' });
  const { id: entryId } = await createTestListPlant(context.database, listId, {
    scientificName: 'Aquilegia formosa',
    commonNames: ['western columbine'],
    bloomMonths: [6],
  });
  await createTestPicture(context, { listId, entryId });
  await findOrCreateEntry(context.database, { scientificName: 'Mentha × piperita' });
  await renderApp(context);
  jest.setSystemTime(new Date(2027, 5, 15));
  await pressControl('tab', 'Dictionary');
  return context;
}
