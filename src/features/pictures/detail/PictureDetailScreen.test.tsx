import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { enterText, pressButton, pressControl, renderApp, settleApp } from 'test/helpers/renderApp';
import { createTestContext } from 'test/helpers/testDevice';
import { insertTestPictures } from 'test/helpers/testPictures';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { createPlantList } from '@/systems/lists/PlantLists';

/** Opens a picture of Ridge Walk. Its pictures are dated back from June 30, 2020. */
async function openPicture(tileName, pictureCount = 3) {
  const context = await createTestContext();
  const list = await createPlantList(context.database, { name: 'Ridge Walk' });
  await createPlantList(context.database, { name: 'Back Garden' });
  await findOrCreateEntry(context.database, {
    scientificName: 'Viola glabella',
    habitat: 'Streams',
  });
  await insertTestPictures(context.database, pictureCount, { listId: list.id });
  await renderApp(context);
  await pressButton('Ridge Walk');
  await pressButton('More actions');
  await pressButton('Show pictures');
  await pressButton(tileName);
}

async function swipePicture(velocityX) {
  act(() => fireGestureHandler(getByGestureTestId('swipe'), [{ state: State.END, velocityX }]));
  await settleApp();
}

async function labelAsViola() {
  await pressButton('Reassign');
  await pressButton('Change plant');
  await pressButton('Viola glabella');
}

test('a swipe to the left shows the next picture', async () => {
  await openPicture(/Jun 29/);

  await swipePicture(-2000);

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  expect(screen.getByText('June 28, 2020 at 12:00 PM')).toBeOnTheScreen();
});

test('a swipe before the first picture stays on it', async () => {
  await openPicture(/Jun 30/);

  await swipePicture(2000);

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('a tap on the picture hides its details', async () => {
  await openPicture(/Jun 30/);

  act(() => fireGestureHandler(getByGestureTestId('singleTap')));
  await settleApp();

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(screen.queryByText('June 30, 2020 at 12:00 PM')).toBeNull();
});

test('a thumbnail of the strip shows its picture', async () => {
  await openPicture(/Jun 30/);

  await pressControl('radio', 'Picture 3');

  expect(screen.getByText('June 28, 2020 at 12:00 PM')).toBeOnTheScreen();
});

test('deleting a picture shows the next one', async () => {
  await openPicture(/Jun 29/);

  await pressButton('Delete');
  await pressButton('Delete 1 picture');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('June 28, 2020 at 12:00 PM')).toBeOnTheScreen();
});

test('deleting the only picture closes the screen', async () => {
  await openPicture(/Jun 30/, 1);

  await pressButton('Delete');
  await pressButton('Delete 1 picture');

  expect(screen.getByText('No pictures yet')).toBeOnTheScreen();
});

test('moving a picture out of the list shows the next one', async () => {
  await openPicture(/Jun 30/);

  await pressButton('Reassign');
  await pressButton('Change list');
  await pressButton('Back Garden');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('June 29, 2020 at 12:00 PM')).toBeOnTheScreen();
});

test('a label that changes the order keeps the same picture in view', async () => {
  await openPicture(/Jun 28/);

  await labelAsViola();

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('June 28, 2020 at 12:00 PM')).toBeOnTheScreen();
});

test('Remove label makes the picture unlabelled', async () => {
  await openPicture(/Jun 30/);
  await labelAsViola();

  await pressButton('Reassign');
  await pressButton('Remove label');

  expect(screen.getByRole('button', { name: 'Label this picture' })).toBeOnTheScreen();
});

test('the plant name opens its dictionary entry', async () => {
  await openPicture(/Jun 30/);
  await labelAsViola();

  await pressButton('Viola glabella');

  expect(screen.getByText('Streams')).toBeOnTheScreen();
});

test('a saved caption is shown with the picture', async () => {
  await openPicture(/Jun 30/);

  await pressButton('More actions');
  await pressButton('Add caption');
  await enterText('Caption', 'Seed pods');
  await pressButton('Save caption');

  expect(screen.getByText('Seed pods')).toBeOnTheScreen();
});

test('a picture that is used as the cover offers to undo that', async () => {
  await openPicture(/Jun 28/);

  await pressButton('More actions');
  await pressButton('Use as list cover');
  await pressButton('More actions');

  expect(screen.getByRole('button', { name: 'Stop using as list cover' })).toBeOnTheScreen();
});

test('Open in maps is disabled without a location', async () => {
  await openPicture(/Jun 30/);

  expect(screen.getByRole('button', { name: 'Open in maps' })).toBeDisabled();
});

test('an original that fails to load shows a placeholder', async () => {
  await openPicture(/Jun 30/);
  const images = screen.getByRole('img', { name: 'Unlabelled picture' }).findAllByType(Image);
  const original = images.find((image) => image.props.source.uri.includes('/pictures/'));

  fireEvent(original, 'error');

  expect(screen.getByText('Picture file missing')).toBeOnTheScreen();
});
