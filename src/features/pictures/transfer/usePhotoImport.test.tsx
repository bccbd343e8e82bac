import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, settleApp } from 'test/helpers/renderApp';
import { createTestContext } from 'test/helpers/testDevice';
import { createJpegWithSegments, joinBytes } from 'test/helpers/testImages';
import { createPlantList } from '@/systems/lists/PlantLists';

const PHOTO = { name: 'IMG_1.jpg', bytes: createJpegWithSegments() };
const DAMAGED_PHOTO = { name: 'IMG_2.jpg', bytes: joinBytes('not an image') };

async function openList(filesToPick) {
  const context = await createTestContext();
  await createPlantList(context.database, { name: 'Ridge Walk' });
  context.host.filesToPick = filesToPick;
  await renderApp(context);
  await pressButton(/^Ridge Walk/);
  return context;
}

test('imported photos are counted in the banner and in the list', async () => {
  await openList([PHOTO, PHOTO]);

  await pressButton('Import photos');

  expect(screen.getByRole('alert')).toHaveTextContent('2 photos imported');
  expect(screen.getByText(/2 pictures$/)).toBeOnTheScreen();
});

test('closing the picker shows nothing', async () => {
  await openList([]);

  await pressButton('Import photos');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.queryByText('Importing photos')).toBeNull();
});

test.each([
  ['IMG_2.jpg', 'IMG_2.jpg'],
  [null, 'Photo 2 of your selection'],
])('a failing file named %s is listed as "%s"', async (name, expectedText) => {
  await openList([PHOTO, { ...DAMAGED_PHOTO, name }, PHOTO]);

  await pressButton('Import photos');

  expect(screen.getByRole('heading', { name: '2 of 3 photos imported' })).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Cancel stops after the current photo', async () => {
  const { host } = await openList([PHOTO, PHOTO, PHOTO]);
  let finishThumbnail = null;
  host.imageCodec.encodeJpeg = () =>
    new Promise((resolve) => {
      finishThumbnail = () => resolve(PHOTO.bytes);
    });
  await pressButton('Import photos');
  expect(screen.getByText('0 of 3')).toBeOnTheScreen();

  await pressButton('Cancel');
  finishThumbnail();
  await settleApp();

  expect(screen.getByRole('alert')).toHaveTextContent('1 of 3 photos imported');
});

test('a full disk shows "Not enough space"', async () => {
  const { device$ } = await openList([PHOTO]);
  device$.disk.set('full');

  await pressButton('Import photos');

  expect(screen.getByRole('alert', { name: 'Not enough space' })).toHaveTextContent(
    /No photos imported/
  );
});

test('a banner says when the system withheld the locations', async () => {
  const { photoPicker } = (await openList([PHOTO])).services;
  const { pickPhotos } = photoPicker;
  photoPicker.pickPhotos = async (directory) => ({
    ...(await pickPhotos(directory)),
    isLocationWithheld: true,
  });

  await pressButton('Import photos');

  expect(screen.getByRole('alert', { name: 'Imported without locations' })).toBeOnTheScreen();
});
