import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl, renderApp } from 'test/helpers/renderApp';
import { createTestDevice } from 'test/helpers/testDevice';

test('a tap on the message closes a banner without running its action', async () => {
  const { host } = await renderApp(createTestDevice({ location: 'denied' }));
  await pressButton('Camera');

  await pressControl('alert', 'Saved without a location');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(host.appSettingsOpenCount).toBe(0);
});

test('a tap closes an error banner', async () => {
  await renderApp(createTestDevice({ disk: 'full' }));
  await pressButton('Camera');

  await pressControl('alert', 'Not enough space');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a confirmation closes after 2.5 s', async () => {
  await renderApp();
  await pressButton('Camera');
  const banner = screen.getByRole('alert', { name: 'Saved to Unassigned' });

  await advanceTime(2500);

  expect(banner).not.toBeOnTheScreen();
});
