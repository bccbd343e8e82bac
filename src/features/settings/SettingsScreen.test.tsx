import { screen } from '@testing-library/react-native';
import { takeLoggedErrors } from 'test/helpers/loggedErrors';
import { pressButton, pressControl, renderApp, restartApp } from 'test/helpers/renderApp';
import { createTestContext, createTestDevice } from 'test/helpers/testDevice';
import { createTestPicture } from 'test/helpers/testRecords';

async function openSettings(device = createTestDevice()) {
  await renderApp(device);
  await pressButton('Settings');
  return device;
}

async function openSettingsWithPicture() {
  const context = await createTestContext();
  await createTestPicture(context, { lat: 45.7, lon: -121.7, accuracyM: 6 });
  await openSettings(context);
}

async function chooseOption(settingLabel, optionLabel) {
  await pressButton(settingLabel);
  await pressControl('radio', optionLabel);
}

async function openPicture() {
  await pressButton('Back');
  await pressButton('Unassigned');
  await pressButton(/^Unlabelled picture/);
}

test('a free install shows its quota and offers Upgrade', async () => {
  await openSettings();

  expect(screen.getByText('0 of 3 free lists used')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
});

test('Restore purchase unlocks and removes Upgrade', async () => {
  await openSettings(createTestDevice({ purchase: 'owned' }));

  await pressButton('Restore purchase');

  expect(screen.getByText('Unlimited lists')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).not.toBeOnTheScreen();
});

test('Restore purchase without a connection shows "Offline"', async () => {
  await openSettings(createTestDevice({ network: 'offline' }));

  await pressButton('Restore purchase');

  expect(screen.getByRole('alert', { name: 'Offline' })).toBeOnTheScreen();
});

test.each([
  ['Default sort', 'By date'],
  ['Appearance', 'Dark'],
  ['Distances', 'Feet'],
])('%s keeps the value %s after a restart', async (settingLabel, optionLabel) => {
  const device = await openSettings();
  await chooseOption(settingLabel, optionLabel);

  await restartApp(device);
  await pressButton('Settings');

  expect(screen.getByRole('button', { name: settingLabel })).toHaveTextContent(optionLabel, {
    exact: false,
  });
});

test('Dark changes the colours at once', async () => {
  await openSettings();

  await chooseOption('Appearance', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#f5f7f5' });
});

test('Feet changes the unit of the accuracy of a picture', async () => {
  await openSettingsWithPicture();

  await chooseOption('Distances', 'Feet');
  await openPicture();

  expect(screen.getByText(/±20 ft/)).toBeOnTheScreen();
});

test('turning off Show GPS accuracy leaves only the coordinates', async () => {
  await openSettingsWithPicture();

  await pressControl('switch', 'Show GPS accuracy');
  await openPicture();

  expect(screen.getByText('45.70000, -121.70000')).toBeOnTheScreen();
  expect(screen.queryByText(/±/)).not.toBeOnTheScreen();
});

test('Storage used lists the pictures and the free space', async () => {
  await openSettingsWithPicture();

  await pressButton('Storage used');

  expect(screen.getByText('1 picture')).toBeOnTheScreen();
  expect(screen.getByText('21.5 GB')).toBeOnTheScreen();
});

test('Settings stays usable when the storage cannot be measured', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.files, 'getFreeSpaceBytes').mockRejectedValue(new Error('EIO'));

  await pressButton('Settings');

  expect(takeLoggedErrors()).toEqual([expect.stringContaining('EIO')]);
  expect(screen.getByRole('button', { name: 'Storage used' })).toHaveTextContent(/Unknown/);
});

test('About shows the version and links to the source of the place names', async () => {
  const { services } = await openSettings();
  jest.spyOn(services.links, 'openUrl');
  await pressButton('About Florula');

  await pressButton('GeoNames');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.geonames.org/about.html');
});
