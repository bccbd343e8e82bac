import { screen } from '@testing-library/react-native';
import { createMarkerDevice, openMarkerView, renderMarkerView } from 'test/helpers/markerScreens';
import { advanceTime, pressButton, renderApp } from 'test/helpers/renderApp';

test('a tap on a cluster zooms in until its markers separate', async () => {
  await renderMarkerView([
    { title: 'Seep', lon: 179.999 },
    { title: 'Gate', lon: -179.999 },
    { title: 'Bridge', lon: 178 },
  ]);
  await pressButton('Show map');

  await pressButton('2 markers');

  expect(screen.getByRole('button', { name: 'Seep' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Gate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Bridge' })).not.toBeOnTheScreen();
});

test('a cluster on one spot lists its markers', async () => {
  await renderMarkerView([{ title: 'Seep', notes: 'About 30 stems' }, { title: 'Gate' }]);
  await pressButton('Show map');

  await pressButton('2 markers');
  await pressButton(/Seep/);

  expect(screen.getByText('About 30 stems')).toBeOnTheScreen();
});

test('Show all markers fits the map again', async () => {
  await renderMarkerView([{ title: 'Seep' }, { title: 'Gate', lon: -120 }]);
  await pressButton(/Seep/);
  expect(screen.queryByRole('button', { name: 'Gate' })).not.toBeOnTheScreen();

  await pressButton('Show all markers');

  expect(screen.getByRole('button', { name: 'Gate' })).toBeOnTheScreen();
});

test('the card opens the chosen maps app', async () => {
  const { host } = await renderMarkerView([{ title: 'Seep' }]);
  await pressButton(/Seep/);

  await pressButton('Open in maps');
  await pressButton('Google Maps');

  expect(host.openedUrls).toEqual([
    'https://www.google.com/maps/search/?api=1&query=45.700000%2C-121.700000',
  ]);
});

test('a maps app that is not installed is not offered', async () => {
  await renderMarkerView([{ title: 'Seep' }]);
  await pressButton(/Seep/);

  await pressButton('Open in maps');

  expect(screen.getByRole('button', { name: 'Google Maps' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Organic Maps/ })).not.toBeOnTheScreen();
});

test('offline, an installed maps app still opens', async () => {
  const state = { network: 'offline', mapsApps: 'all' };
  const { host } = await renderMarkerView([{ title: 'Seep' }], state);
  await pressButton(/Seep/);

  await pressButton('Open in maps');
  await pressButton('Organic Maps');

  expect(host.openedUrls).toEqual(['om://map?v=1&ll=45.700000,-121.700000']);
});

test('offline, a maps website is not opened', async () => {
  const { host } = await renderMarkerView([{ title: 'Seep' }], { network: 'offline' });
  await pressButton(/Seep/);

  await pressButton('Open in maps');
  await pressButton(/^OpenStreetMap/);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Offline/);
  expect(host.openedUrls).toEqual([]);
});

test('offline, the map says so', async () => {
  await renderMarkerView([{}], { network: 'offline' });

  await pressButton('Show map');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a map that loads no tiles in 10 s says "Offline"', async () => {
  const { services } = await renderApp(await createMarkerDevice([{}]));
  services.MapView = () => null;
  await openMarkerView();
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('without a Maps key, a list leads to the same card', async () => {
  await renderMarkerView([{ title: 'Seep' }], { mapsKey: 'missing' });
  await pressButton('More actions');
  await pressButton('Show map');

  await pressButton(/Seep/);

  expect(screen.getByText('No map in this version')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find again' })).toBeOnTheScreen();
});
