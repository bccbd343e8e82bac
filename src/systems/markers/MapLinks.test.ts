import { buildMapLinks } from '@/systems/markers/MapLinks';

const GOOGLE_URL = 'https://www.google.com/maps/search/?api=1&query=45.700000%2C0.000000';
const OPEN_STREET_MAP_URL =
  'https://www.openstreetmap.org/?mlat=45.700000&mlon=0.000000#map=17/45.700000/0.000000';

test.each([
  [
    'ios',
    [
      'https://maps.apple.com/?ll=45.700000,0.000000&q=45.700000,0.000000',
      GOOGLE_URL,
      OPEN_STREET_MAP_URL,
    ],
  ],
  ['android', [GOOGLE_URL, OPEN_STREET_MAP_URL, 'geo:45.700000,0.000000?q=45.700000,0.000000']],
])('%s gets its own maps apps, with plain decimal coordinates', (platform, expectedUrls) => {
  const links = buildMapLinks({ lat: 45.7, lon: 1e-7 }, platform);

  expect(links.map((link) => link.url)).toEqual(expectedUrls);
});
