import { screen } from '@testing-library/react-native';
import { takeLoggedErrors } from 'test/helpers/loggedErrors';
import { pressButton, renderApp, settleApp } from 'test/helpers/renderApp';
import { createTestContext, listFilePaths } from 'test/helpers/testDevice';
import { createTestPicture } from 'test/helpers/testRecords';
import { createPlantList } from '@/systems/lists/PlantLists';

test('Retry after a startup failure opens the existing lists', async () => {
  const context = await createTestContext();
  await createPlantList(context.database, { name: 'Ridge Walk' });
  jest.spyOn(context.services, 'openSqlDriver').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await renderApp(context);

  await pressButton('Retry');

  expect(takeLoggedErrors()).toEqual([expect.stringContaining('SQLITE_CANTOPEN')]);
  expect(screen.getByRole('button', { name: 'Ridge Walk' })).toBeOnTheScreen();
});

test('Retry after a render error shows the screen again', async () => {
  const context = await createTestContext();
  const list = await createPlantList(context.database, { name: 'Ridge Walk' });
  await createTestPicture(context, { listId: list.id });
  const getFileUri = jest.spyOn(context.services.files, 'getFileUri').mockImplementation(() => {
    throw new Error('injected failure');
  });
  await renderApp(context);
  getFileUri.mockRestore();

  await pressButton('Retry');

  expect(takeLoggedErrors().join()).toContain('injected failure');
  expect(screen.getByText('0 plants · 1 picture')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const context = await createTestContext();
  await context.database.selectRows('PRAGMA user_version = 99');

  await renderApp(context);

  expect(takeLoggedErrors()).toEqual([expect.stringContaining('got 99')]);
  expect(screen.getByRole('heading', { name: 'Update Florula' })).toBeOnTheScreen();
});

test('a capture in progress is saved once when Android recreates the activity', async () => {
  const device = await renderApp();
  const { capturePhoto } = device.services.camera;
  let deliverPhoto = null;
  jest.spyOn(device.services.camera, 'capturePhoto').mockImplementation(async () => {
    const result = await capturePhoto();
    return new Promise((resolve) => {
      deliverPhoto = () => resolve(result);
    });
  });
  await pressButton('Camera');

  screen.unmount();
  await renderApp(device);
  deliverPhoto();
  await settleApp();

  expect(screen.getByText('1 picture to file')).toBeOnTheScreen();
  expect(listFilePaths(device, '/documents/pictures')).toHaveLength(1);
});
