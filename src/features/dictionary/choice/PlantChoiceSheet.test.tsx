import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { openKeyboard } from 'test/helpers/openKeyboard';
import { enterText, pressButton, renderApp } from 'test/helpers/renderApp';
import { createTestContext } from 'test/helpers/testDevice';
import { createPlantList } from '@/systems/lists/PlantLists';

async function openPlantChoice({ fontScale }) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const context = await createTestContext();
  await createPlantList(context.database, { name: 'Ridge Walk' });
  await renderApp(context);
  await pressButton('Ridge Walk');
  await pressButton('Camera');
}

test('the row that adds a new plant does not scroll with the matches', async () => {
  await openPlantChoice({ fontScale: 1 });

  await enterText('Search plants', 'carex');

  const matchList = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  expect(screen.getByRole('button', { name: 'Add “Carex” as a new plant' })).toBeOnTheScreen();
  expect(within(matchList).queryByText(/as a new plant/)).toBeNull();
});

test('the title stays above a keyboard that leaves room for it', async () => {
  await openPlantChoice({ fontScale: 1 });

  await openKeyboard();

  expect(screen.getByRole('heading', { name: 'Which plant is this?' })).toBeOnTheScreen();
});

test('a keyboard that leaves little room hides the title but not Skip', async () => {
  await openPlantChoice({ fontScale: 2 });

  await openKeyboard();

  expect(screen.queryByRole('heading', { name: 'Which plant is this?' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});
