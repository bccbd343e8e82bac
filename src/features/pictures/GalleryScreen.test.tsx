import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from 'test/helpers/renderApp';
import { createTestContext } from 'test/helpers/testDevice';
import { createTestListPlant, createTestPicture } from 'test/helpers/testRecords';
import { createPlantList } from '@/systems/lists/PlantLists';

async function renderLibrary() {
  const context = await createTestContext();
  const { id: listId } = await createPlantList(context.database, { name: 'Ridge Walk' });
  const entry = await createTestListPlant(context.database, listId, { scientificName: 'Viola' });
  await createTestPicture(context, { listId, entryId: entry.id, takenAt: Date.UTC(2026, 7, 22) });
  await createTestPicture(context, { takenAt: Date.UTC(2026, 8, 14) });
  await renderApp(context);
  jest.setSystemTime(new Date(2026, 8, 14, 18));
}

function getHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

test('the Gallery starts in the default order, by plant with unlabelled pictures last', async () => {
  await renderLibrary();

  await pressControl('tab', 'Gallery');

  expect(getHeadings()).toEqual(['Gallery', 'Viola', 'Unlabelled']);
  expect(screen.getByText('2 pictures · 1 plant')).toBeOnTheScreen();
});

test('By date groups the pictures by day, newest first', async () => {
  await renderLibrary();
  await pressControl('tab', 'Gallery');

  await pressControl('radio', 'By date');

  expect(getHeadings()).toEqual(['Gallery', 'Today', 'Saturday, August 22']);
});

test('Picture Detail keeps the order of the Gallery', async () => {
  await renderLibrary();
  await pressControl('tab', 'Gallery');

  await pressButton(/^Unlabelled picture/);

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('the selection toolbar replaces the tab bar', async () => {
  await renderLibrary();
  await pressControl('tab', 'Gallery');

  await pressButton('Select pictures');

  expect(screen.getByRole('button', { name: 'Move to list' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Lists' })).toBeNull();
});

test('the tab bar returns when the selection ends', async () => {
  await renderLibrary();
  await pressControl('tab', 'Gallery');
  await pressButton('Select pictures');

  await pressButton('Stop selecting');

  expect(screen.getByRole('tab', { name: 'Lists' })).toBeOnTheScreen();
});

test("a list's pictures exclude those of other lists", async () => {
  await renderLibrary();
  await pressButton('Ridge Walk');

  await pressButton('More actions');
  await pressButton('Show pictures');

  expect(getHeadings()).toEqual(['Ridge Walk', 'Viola']);
});
