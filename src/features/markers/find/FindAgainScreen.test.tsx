import { screen } from '@testing-library/react-native';
import { renderMarkerView } from 'test/helpers/markerScreens';
import { advanceTime, pressButton } from 'test/helpers/renderApp';

/** The marker is 222 m north of the device. */
async function openMarkerCard(state = {}) {
  const marker = { title: 'Seep', lat: 0.002, lon: 0 };
  const device = await renderMarkerView([marker], { lat: 0, lon: 0, network: 'offline', ...state });
  await pressButton(/Seep/);
  return device;
}

async function openFindAgain(state = {}) {
  const device = await openMarkerCard(state);
  await pressButton('Find again');
  return device;
}

function getArrow() {
  return screen.getByTestId('compass-arrow', { includeHiddenElements: true });
}

test('shows distance, bearing and accuracy without a network', async () => {
  await openFindAgain();

  expect(screen.getByText('222 m')).toBeOnTheScreen();
  expect(screen.getByText('North, 0° · GPS ±6 m')).toBeOnTheScreen();
  expect(screen.getByText('North is up')).toBeOnTheScreen();
});

test('while walking east, a marker to the north is on the left', async () => {
  const { device$ } = await openFindAgain({ lon: -0.00001 });

  device$.lon.set(0);
  await advanceTime(1000);

  expect(screen.getByText('Your direction of travel is up')).toBeOnTheScreen();
  expect(getArrow()).toHaveStyle({ transform: [{ rotate: '-90deg' }] });
});

test('says when the marker is within the accuracy of the fix', async () => {
  const { device$ } = await openFindAgain();

  device$.lat.set(0.00196);
  await advanceTime(1000);

  expect(screen.getByText('You are within GPS accuracy')).toBeOnTheScreen();
  expect(screen.getByText('Look around. It is close by.')).toBeOnTheScreen();
});

test('does not claim arrival on a weak fix', async () => {
  await openFindAgain({ gps: 'weak', lat: 0.001 });

  expect(screen.getByText('The signal is weak. Open sky helps.')).toBeOnTheScreen();
});

test('shows no distance once the last fix is 30 s old', async () => {
  const { device$ } = await openFindAgain();

  device$.gps.set('none');
  await advanceTime(30_000);

  expect(screen.getByText('Looking for GPS…')).toBeOnTheScreen();
  expect(screen.queryByText('222 m')).not.toBeOnTheScreen();
});

test('continues after location access has been allowed', async () => {
  const { device$ } = await openFindAgain({ location: 'denied' });

  device$.location.set('granted');
  await pressButton('Try again');

  expect(screen.getByText('222 m')).toBeOnTheScreen();
});

test('GPS stops when the screen closes', async () => {
  const { services } = await openMarkerCard();
  const stopWatching = jest.fn();
  services.location.watchPosition = () => stopWatching;
  await pressButton('Find again');
  expect(stopWatching).not.toHaveBeenCalled();

  await pressButton('Back');

  expect(stopWatching).toHaveBeenCalledTimes(1);
});
