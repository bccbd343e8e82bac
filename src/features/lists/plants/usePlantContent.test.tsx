import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl, renderApp } from 'test/helpers/renderApp';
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

test('Add plant says when the plant is already in the list', async () => {
  await pressButton('Add plant');

  await pressButton('Rosa nutkana');

  expect(screen.getByRole('alert')).toHaveTextContent('This plant is already in the list');
});

test('Add plant does not offer punctuation as a new plant', async () => {
  await pressButton('Add plant');

  await enterText('Search plants', '%*');

  expect(screen.queryByText(/as a new plant/)).toBeNull();
});

test('the plant choice offers the links of a plant', async () => {
  await pressButton('Add plant');

  await pressControl('link', 'Look up Viola glabella');

  expect(screen.getByRole('button', { name: 'Image search' })).toBeOnTheScreen();
});

test.each([
  ['Search this list', 'Search this list'],
  ['Add plant', 'Search plants'],
  ['Camera', 'Search plants'],
])('the search behind %s suggests near spellings', async (buttonName, fieldLabel) => {
  await pressButton(buttonName);

  await enterText(fieldLabel, 'aquilega');

  expect(screen.getByText('Did you mean')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Aquilegia formosa' })).toBeOnTheScreen();
});

test('a ticked plant leaves Not yet', async () => {
  await pressControl('radio', 'Not yet 2');

  await pressControl('checkbox', 'Seen: Rosa nutkana');

  expect(screen.getByRole('radio', { name: 'Seen 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rosa nutkana' })).toBeNull();
});

test('Undo returns a ticked plant to Not yet', async () => {
  await pressControl('radio', 'Not yet 2');
  await pressControl('checkbox', 'Seen: Aquilegia formosa');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Seen: Aquilegia formosa' })).not.toBeChecked();
});
