import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressButton, pressControl, renderApp, settleApp } from 'test/helpers/renderApp';
import { createTestContext, listFilePaths } from 'test/helpers/testDevice';
import { insertTestPictures } from 'test/helpers/testPictures';
import { createTestPicture } from 'test/helpers/testRecords';
import { PictureTile } from '@/components/PictureTile';
import { VirtualList } from '@/components/VirtualList';
import { TileList } from '@/features/pictures/grid/TileList';

/** In tests the screen is 390 pt wide and every row is 60 pt high. */
const TILE_CENTERS = [
  { x: 70, y: 30 },
  { x: 195, y: 30 },
  { x: 320, y: 30 },
  { x: 70, y: 90 },
];

async function openUnassigned(pictureCount) {
  const context = await createTestContext();
  await insertTestPictures(context.database, pictureCount);
  await renderApp(context);
  await pressButton('Unassigned');
}

async function dragAcrossTiles(gestureTestId, tileIndexes) {
  const points = tileIndexes.map((index) => TILE_CENTERS[index]);
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN, ...points[0] },
      ...points.map((point) => ({ state: State.ACTIVE, ...point })),
      { state: State.END },
    ])
  );
  await settleApp();
}

function getCheckedDays() {
  const tiles = screen.queryAllByRole('checkbox', { checked: true });
  return tiles.map((tile) => tile.props.accessibilityLabel.split(', ')[1]).sort();
}

/** An element gets a new props object each time that its parent renders. */
function getRenderedProps() {
  const grid = screen.UNSAFE_getByType(TileList);
  const elements = [grid.findByType(VirtualList), ...grid.findAllByType(PictureTile)];
  return elements.map((element) => element.props);
}

test('a long press starts selecting with that picture', async () => {
  await openUnassigned(3);

  fireEvent(screen.getByRole('button', { name: /Jun 29/ }), 'longPress');
  await settleApp();

  expect(getCheckedDays()).toEqual(['Jun 29']);
});

test('a second tap deselects the picture and disables the actions', async () => {
  await openUnassigned(3);
  await pressButton('Select pictures');

  await pressControl('checkbox', /Jun 29/);
  await pressControl('checkbox', /Jun 29/);

  expect(screen.getByText('0 selected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('selecting a tile rerenders that tile and the toolbar, not the grid', async () => {
  await openUnassigned(9);
  await pressButton('Select pictures');
  const previousProps = getRenderedProps();

  await pressControl('checkbox', /Jun 29/);

  const changedProps = getRenderedProps().filter((props) => !previousProps.includes(props));
  expect(changedProps.map((props) => props.picture?.takenDay)).toEqual(['2020-06-29']);
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('a drag after a long press selects the range across rows', async () => {
  await openUnassigned(6);

  await dragAcrossTiles('longPressDrag', [1, 3]);

  expect(getCheckedDays()).toEqual(['Jun 27', 'Jun 28', 'Jun 29']);
});

test('dragging back shrinks the range', async () => {
  await openUnassigned(6);

  await dragAcrossTiles('longPressDrag', [0, 3, 1]);

  expect(getCheckedDays()).toEqual(['Jun 29', 'Jun 30']);
});

test('a sideways drag from a selected tile deselects the range', async () => {
  await openUnassigned(4);
  await pressButton('Select pictures');
  await pressButton('All');

  await dragAcrossTiles('horizontalDrag', [0, 2]);

  expect(getCheckedDays()).toEqual(['Jun 27']);
});

test('All includes the pictures of pages that are not loaded', async () => {
  await openUnassigned(1200);
  await pressButton('Select pictures');

  await pressButton('All');
  await pressButton('Delete');
  await pressButton('Delete 1,200 pictures');

  expect(screen.getByText('Nothing to file')).toBeOnTheScreen();
});

test('cancelling an action keeps the selection', async () => {
  await openUnassigned(3);
  await pressButton('Select pictures');
  await pressButton('All');

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(screen.getByText('3 selected')).toBeOnTheScreen();
});

test('deleting the selection deletes its files', async () => {
  const context = await createTestContext();
  await createTestPicture(context);
  await renderApp(context);
  await pressButton('Unassigned');
  await pressButton('Select pictures');
  await pressButton('All');

  await pressButton('Delete');
  await pressButton('Delete 1 picture');

  expect(listFilePaths(context)).toEqual([]);
});
