import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from 'test/helpers/renderApp';
import { createTestContext } from 'test/helpers/testDevice';
import { createTestListPlant } from 'test/helpers/testRecords';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { createPlantList } from '@/systems/lists/PlantLists';

beforeEach(async () => {
  const context = await createTestContext();
  const list = await createPlantList(context.database, { name: 'Ridge Walk' });
  await createTestListPlant(context.database, list.id, { scientificName: 'Aquilegia formosa' });
  await createTestListPlant(context.database, list.id, { scientificName: 'Rosa nutkana' });
  await findOrCreateEntry(context.database, { scientificName: 'Viola glabella' });
  await renderApp(context);
  await pressButton('Ridge Walk');
});

test('search shows only the matching plants', async () => {
  await pressButton('Search this list');

  await enterText('Search this list', 'aqu for');

  expect(screen.getByRole('button', { name: 'Aquilegia formosa' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rosa nutkana' })).toBeNull();
});

test('Add plant adds an entry from the dictionary', async () => {
  await pressButton('Add plant');

  await pressButton('Viola glabella');
  await pressButton('Back');

  expect(screen.getByText('3 plants · 0 pictures')).toBeOnTheScreen();
});
