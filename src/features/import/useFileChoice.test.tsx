import { screen } from '@testing-library/react-native';
import { queueImportFile } from 'test/helpers/importFiles';
import { advanceTime, pressButton, renderApp, settleApp } from 'test/helpers/renderApp';
import { listFilePaths } from 'test/helpers/testDevice';

const COPY_DURATION_MS = 60_000;

async function startSlowCopy() {
  const device = await renderApp();
  const { pickFiles } = device.host;
  device.host.pickFiles = () =>
    new Promise((resolve) => setTimeout(() => resolve(pickFiles()), COPY_DURATION_MS));
  queueImportFile(device, 'scientific_name\nAcer rubrum');
  await pressButton('Import');
  await pressButton(/^Import CSV/);
  return device;
}

test('a slow copy of the picked file shows progress', async () => {
  await startSlowCopy();

  expect(screen.getByText('Opening the file')).toBeOnTheScreen();
});

test('cancelling a slow copy opens no review and leaves no file', async () => {
  const device = await startSlowCopy();

  await pressButton('Cancel');
  await advanceTime(COPY_DURATION_MS);
  await settleApp();

  expect(screen.queryByText('Review import')).not.toBeOnTheScreen();
  expect(listFilePaths(device, device.services.files.cacheDirectory)).toEqual([]);
});
