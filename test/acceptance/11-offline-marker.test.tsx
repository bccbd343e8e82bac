import { act, screen } from '@testing-library/react-native';
import { installFakeGeocoder } from 'test/helpers/fakeGeocoder';
import { openMarkerView, readSavedMarkers, renderMarkerView } from 'test/helpers/markerScreens';
import { enterText, pressButton, restartApp, settleApp } from 'test/helpers/renderApp';

async function saveMarkerOffline() {
  const device = await renderMarkerView([], { network: 'offline' });
  await pressButton('Add marker');
  await enterText('Title', 'Seep below the spring');
  await pressButton('Save marker');
  return device;
}

async function setNetwork({ device$ }, network) {
  act(() => device$.network.set(network));
  await settleApp();
}

describe('acceptance 11: offline marker', () => {
  test('the marker is saved with coordinates and an empty place label', async () => {
    const device = await saveMarkerOffline();

    expect(screen.getByRole('button', { name: /Seep/ })).toHaveTextContent(
      /45\.71630, -121\.70170/
    );
    expect(await readSavedMarkers(device)).toMatchObject([{ placeLabel: null }]);
  });

  test('the label appears when the device is back online', async () => {
    const device = await saveMarkerOffline();
    await pressButton(/Seep/);
    expect(screen.queryByText(/Near Carson/)).not.toBeOnTheScreen();

    await setNetwork(device, 'online');

    expect(screen.getByText(/Near Carson, Washington/)).toBeOnTheScreen();
  });

  test('the retry runs once, even when it finds no place', async () => {
    const device = await saveMarkerOffline();
    const geocoder = installFakeGeocoder(device, null);

    await setNetwork(device, 'online');
    await setNetwork(device, 'offline');
    await setNetwork(device, 'online');

    expect(geocoder.mock.calls).toEqual([[45.7163, -121.7017]]);
  });

  test('the retry runs after a restart', async () => {
    const device = await saveMarkerOffline();
    // The device comes online without an event, which the closed app's worker would still hear.
    device.services.network = { ...device.services.network, isOnline: () => true };

    await restartApp(device);
    await openMarkerView();
    await pressButton(/Seep/);

    expect(screen.getByText(/Near Carson, Washington/)).toBeOnTheScreen();
  });
});
