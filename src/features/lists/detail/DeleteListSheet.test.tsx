import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from 'test/helpers/renderApp';
import { createTestContext, listFilePaths } from 'test/helpers/testDevice';
import { createTestMarker, createTestPicture } from 'test/helpers/testRecords';
import { createPlantList } from '@/systems/lists/PlantLists';

async function openDeleteListSheet() {
  const context = await createTestContext();
  const list = await createPlantList(context.database, { name: 'Ridge Walk' });
  await createTestPicture(context, { listId: list.id });
  await createTestMarker(context.database, list.id);
  await renderApp(context);
  await pressButton('Ridge Walk');
  await pressButton('More actions');
  await pressButton('Delete list');
  return context;
}

test('pictures move to Unassigned by default', async () => {
  await openDeleteListSheet();

  await pressButton('Delete list');

  expect(screen.getByText('1 picture to file')).toBeOnTheScreen();
});

test('the confirmation counts what will be deleted', async () => {
  await openDeleteListSheet();

  await pressControl('switch', 'Move pictures to Unassigned');

  expect(screen.getByText(/with its 1 picture and 1 marker/)).toBeOnTheScreen();
});

test('pictures that are not moved are deleted from disk', async () => {
  const context = await openDeleteListSheet();

  await pressControl('switch', 'Move pictures to Unassigned');
  await pressButton('Delete list');

  expect(listFilePaths(context)).toEqual([]);
});

test('Cancel keeps the list', async () => {
  await openDeleteListSheet();

  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Ridge Walk' })).toBeOnTheScreen();
});
