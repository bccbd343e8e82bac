import { getMapLinks } from '@/systems/markers/MapLinks';

const COORDINATES = { lat: 45.7, lon: 1e-7 };
const GOOGLE_MAPS_URL = 'https://www.google.com/maps/search/?api=1&query=45.700000%2C0.000000';
const ORGANIC_MAPS_URL = 'om://map?v=1&ll=45.700000,0.000000';
const OPEN_STREET_MAP_URL =
  'https://www.openstreetmap.org/?mlat=45.700000&mlon=0.000000#map=17/45.700000/0.000000';

test.each([
  [
    'ios',
    [
      'https://maps.apple.com/?ll=45.700000,0.000000&q=45.700000,0.000000',
      GOOGLE_MAPS_URL,
      ORGANIC_MAPS_URL,
      'osmandmaps://?lat=45.700000&lon=0.000000&z=17',
      OPEN_STREET_MAP_URL,
    ],
  ],
  [
    'android',
    [
      GOOGLE_MAPS_URL,
      ORGANIC_MAPS_URL,
      'osmand.geo:45.700000,0.000000?z=17',
      'geo:45.700000,0.000000?q=45.700000,0.000000',
      OPEN_STREET_MAP_URL,
    ],
  ],
])('on %s, each installed app gets plain decimal coordinates', async (platform, expectedUrls) => {
  const mapLinks = await getMapLinks({ canOpenUrl: async () => true }, COORDINATES, platform);

  expect(mapLinks.map((link) => link.url)).toEqual(expectedUrls);
});

test('an app that is not installed is offered as its website or not at all', async () => {
  const links = { canOpenUrl: async (url) => url === 'om://' };

  const mapLinks = await getMapLinks(links, COORDINATES, 'android');

  expect(mapLinks).toMatchObject([
    { appName: 'Google Maps', isWebsite: true },
    { appName: 'Organic Maps', isWebsite: false },
    { appName: 'OpenStreetMap', isWebsite: true },
  ]);
});
