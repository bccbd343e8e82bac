import { screen } from '@testing-library/react-native';
import { openListMenu } from 'test/helpers/openListMenu';
import { pressButton } from 'test/helpers/renderApp';
import { listFilePaths } from 'test/helpers/testDevice';

const COPY_BUTTON = /^Copy all pictures to gallery/;

test('a banner counts the pictures that were copied', async () => {
  const { host } = await openListMenu(2);

  await pressButton(COPY_BUTTON);

  expect(screen.getByRole('alert')).toHaveTextContent('2 pictures copied to your gallery');
  expect(host.galleryFiles).toHaveLength(2);
});

test('progress is shown while a list is copied', async () => {
  const { services } = await openListMenu(3);
  jest
    .spyOn(services.deviceGallery, 'savePhoto')
    .mockResolvedValueOnce('saved')
    .mockReturnValueOnce(new Promise(() => undefined));

  await pressButton(COPY_BUTTON);

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('an empty list says that there is nothing to copy', async () => {
  await openListMenu(0);

  await pressButton(COPY_BUTTON);

  expect(screen.getByRole('alert', { name: 'No pictures to copy' })).toBeOnTheScreen();
});

test('a picture whose file is missing is named by its date', async () => {
  const context = await openListMenu(2);
  context.host.fileStore.delete(listFilePaths(context, '/documents/pictures')[0]);

  await pressButton(COPY_BUTTON);

  expect(screen.getByText('1 of 2 pictures copied to your gallery')).toBeOnTheScreen();
  expect(screen.getByText('June 13, 2026 at 10:42 AM')).toBeOnTheScreen();
});
