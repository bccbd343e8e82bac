import { fireEvent, screen } from '@testing-library/react-native';
import { readSavedMarkers, renderMarkerView } from 'test/helpers/markerScreens';
import { advanceTime, enterText, pressButton, pressControl } from 'test/helpers/renderApp';

const SAVED_LOCATION = { lat: 45.71234567, lon: -121.70123456, accuracyM: 4, elevationM: 500 };

async function openNewMarker(state = {}) {
  const device = await renderMarkerView([], state);
  await pressButton('Add marker');
  return device;
}

async function openSavedMarker(fields = {}) {
  const device = await renderMarkerView([{ ...SAVED_LOCATION, ...fields }]);
  await pressButton(/Creek crossing/);
  await pressButton('Edit');
  return device;
}

async function saveMarker(device) {
  await enterText('Title', 'Seep');
  await pressButton('Save marker');
  const [marker] = await readSavedMarkers(device);
  return marker;
}

describe('a new marker', () => {
  test('is a private sighting at the current fix', async () => {
    const device = await openNewMarker();

    expect(
      screen.getByText('Near Carson, Washington GPS ±6 m · Elevation 860 m')
    ).toBeOnTheScreen();
    expect(await saveMarker(device)).toMatchObject({
      kind: 'sighting',
      visibility: 'private',
      lat: 45.7163,
      lon: -121.7017,
      accuracyM: 6,
      elevationM: 860,
      placeLabel: 'Near Carson, Washington',
    });
  });

  test('starts public as a feature', async () => {
    const device = await openNewMarker();

    await pressControl('radio', 'Feature');
    await pressControl('radio', 'Parking');

    expect(await saveMarker(device)).toMatchObject({ kind: 'parking', visibility: 'public' });
  });

  test('stays private as a feature once the user has chosen Private', async () => {
    await openNewMarker();

    await pressControl('radio', 'Private');
    await pressControl('radio', 'Feature');

    expect(screen.getByRole('radio', { name: 'Private' })).toBeChecked();
  });

  test('keeps typed coordinates when a fix arrives late', async () => {
    const { device$ } = await openNewMarker({ gps: 'none' });
    await enterText('Latitude', '12,5');

    device$.gps.set('accurate');
    await advanceTime(16_000);

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('12,5');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('');
  });

  test('spreads a pasted pair over both fields', async () => {
    await openNewMarker();

    await enterText('Longitude', '33°30′S 151°15′E');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('33°30′S');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('151°15′E');
  });

  test('reads a typed pair only when it is complete', async () => {
    const device = await openNewMarker({ gps: 'none' });
    const input = screen.getByLabelText('Latitude');

    for (const character of '1.5, 22.5') {
      await enterText('Latitude', input.props.value + character);
    }

    expect(await saveMarker(device)).toMatchObject({ lat: 1.5, lon: 22.5 });
  });

  test('takes a spot on the map, without the accuracy of the fix', async () => {
    const device = await openNewMarker({ lat: 0, lon: 0 });
    await pressButton('Choose on the map');
    // 100 pt east of the centre, at zoom 16.
    const nativeEvent = { pageX: 0, pageY: 0, locationX: 295, locationY: 30 };

    fireEvent(screen.getByLabelText('Map'), 'responderRelease', { nativeEvent });
    await pressButton('Use this spot');

    expect(await saveMarker(device)).toMatchObject({
      lat: 0,
      lon: expect.closeTo(0.002146, 6),
      accuracyM: null,
    });
  });

  test('is not saved with a latitude out of range', async () => {
    const device = await openNewMarker();
    await enterText('Latitude', '95');

    expect(await saveMarker(device)).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent('Latitude 95 is not between -90 and 90.');
  });

  test('says so when no fix arrives in 15 s', async () => {
    await openNewMarker({ gps: 'none' });

    await advanceTime(15_000);

    expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
  });

  test('offers Settings when location access is denied', async () => {
    const { host } = await openNewMarker({ location: 'denied' });

    await pressButton('Open Settings');

    expect(host.appSettingsOpenCount).toBe(1);
  });

  test('closes without a question when only the fix has been filled in', async () => {
    await openNewMarker();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'No markers yet' })).toBeOnTheScreen();
  });
});

describe('a saved marker', () => {
  test('keeps its exact location and its missing date when the title changes', async () => {
    const device = await openSavedMarker({ observedAt: null });

    expect(await saveMarker(device)).toMatchObject({
      ...SAVED_LOCATION,
      title: 'Seep',
      observedAt: null,
    });
  });

  test('stays private when its type changes', async () => {
    const device = await openSavedMarker({ kind: 'sighting', visibility: 'private' });

    await pressControl('radio', 'Feature');

    expect(await saveMarker(device)).toMatchObject({ kind: 'waypoint', visibility: 'private' });
  });

  test('moves to the current fix on Locate', async () => {
    const device = await openSavedMarker();

    await pressButton('Locate');

    expect(await saveMarker(device)).toMatchObject({ lat: 45.7163, accuracyM: 6 });
  });

  test('gets a new place label, and loses accuracy and elevation, at typed coordinates', async () => {
    const device = await openSavedMarker();

    await enterText('Latitude', '46.786, -121.735');

    expect(await saveMarker(device)).toMatchObject({
      placeLabel: '41 km E of Eatonville, Washington',
      accuracyM: null,
      elevationM: null,
    });
  });

  test('takes another observed date and time', async () => {
    const device = await openSavedMarker();

    await enterText('Date and time', '2025-08-22 14:30');

    expect(await saveMarker(device)).toMatchObject({
      observedAt: new Date(2025, 7, 22, 14, 30).getTime(),
    });
  });

  test('is deleted after confirmation, even with unsaved changes', async () => {
    await openSavedMarker();
    await enterText('Title', 'Seep');

    await pressButton('Delete marker');
    await pressButton('Delete 1 marker');

    expect(screen.getByRole('heading', { name: 'No markers yet' })).toBeOnTheScreen();
  });
});
