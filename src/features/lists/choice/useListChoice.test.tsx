import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from 'test/helpers/renderApp';
import { createTestContext } from 'test/helpers/testDevice';
import { createTestPicture } from 'test/helpers/testRecords';
import { createPlantList } from '@/systems/lists/PlantLists';

async function openListChoice(listNames) {
  const context = await createTestContext();
  for (const name of listNames) {
    await createPlantList(context.database, { name });
  }
  await createTestPicture(context);
  await renderApp(context);
  await pressButton('Unassigned');
  await pressButton('Select pictures');
  await pressButton('All');
  await pressButton('Move to list');
}

test('a list that is created in the sheet is chosen', async () => {
  await openListChoice([]);

  await pressButton('New list');
  await enterText('Name', 'Ridge Walk');
  await pressButton('Create list');

  expect(screen.getByText('1 picture moved to Ridge Walk')).toBeOnTheScreen();
});

test('a new list needs a name', async () => {
  await openListChoice([]);

  await pressButton('New list');
  await pressButton('Create list');

  expect(screen.getByText('Give the list a name.')).toBeOnTheScreen();
});

test('New list at the quota opens Upgrade', async () => {
  await openListChoice(['Ridge Walk', 'Back Garden', 'Marsh']);

  await pressButton('New list');

  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
});

test('the list that the pictures are in is not offered', async () => {
  await openListChoice(['Ridge Walk']);

  expect(screen.getByRole('button', { name: 'Ridge Walk' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unassigned' })).toBeNull();
});
