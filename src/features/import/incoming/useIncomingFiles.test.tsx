import { act, screen } from '@testing-library/react-native';
import { pressButton, renderApp, settleApp } from 'test/helpers/renderApp';
import { createBackupFiles, createBackupSource } from 'test/helpers/testBackups';
import { listFilePaths } from 'test/helpers/testDevice';
import { createListContext, exportTestList } from 'test/helpers/testExports';
import { packageExporter } from '@/plugins/exporters/PackageExporter';

afterEach(() => {
  jest.useRealTimers();
});

async function openFileWithApp(file) {
  const device = await renderApp();
  await act(async () => device.host.openFileWithApp(file));
  await settleApp();
  return device;
}

test('a CSV opens in Import Review', async () => {
  await openFileWithApp({ name: 'Garden.csv', bytes: Buffer.from('scientific_name\nAcer rubrum') });

  expect(await screen.findByLabelText('List name')).toHaveDisplayValue('Garden');
});

test('a backup opens in Restore, whatever its name, and leaves no copy', async () => {
  const [{ bytes }] = await createBackupFiles(await createBackupSource());
  const device = await openFileWithApp({ name: 'Imported file', bytes });

  await pressButton('Restore');

  expect(await screen.findByRole('button', { name: /Ridge Walk/ })).toBeOnTheScreen();
  expect(listFilePaths(device, '/cache')).toEqual([]);
});

test('a damaged zip gets a message and leaves no copy', async () => {
  const device = await openFileWithApp({ name: 'Walk.zip', bytes: Buffer.from('PK\x03\x04') });

  expect(await screen.findByText('This zip file is damaged')).toBeOnTheScreen();
  expect(listFilePaths(device, '/cache')).toEqual([]);
});

test('a share package opens in Import Review, whatever its name', async () => {
  const { files } = await exportTestList(await createListContext(), packageExporter);

  await openFileWithApp({ name: 'Imported file', bytes: files[0].bytes });

  expect(await screen.findByLabelText('List name')).toHaveDisplayValue('Ridge Walk');
});
