import type { Coordinates } from '@/types/Models';
import type { Links } from '@/types/services/Links';

export interface MapLink {
  appName: string;
  url: string;
  /** An installed app may hold downloaded maps, but a website needs the network. */
  isWebsite: boolean;
}

interface MapApp {
  appName: string;
  /** Only the installed app handles it. Info.plist or the manifest's <queries> must declare it. */
  queryScheme: string;
  /** An https URL opens the app when it is installed, and else its website. */
  buildUrl(lat: string, lon: string): string;
}

const GOOGLE_MAPS: Omit<MapApp, 'queryScheme'> = {
  appName: 'Google Maps',
  buildUrl: (lat, lon) => `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lon}`,
};

const ORGANIC_MAPS: MapApp = {
  appName: 'Organic Maps',
  queryScheme: 'om',
  buildUrl: (lat, lon) => `om://map?v=1&ll=${lat},${lon}`,
};

export const IOS_MAP_APPS: MapApp[] = [
  {
    appName: 'Apple Maps',
    queryScheme: 'maps',
    buildUrl: (lat, lon) => `https://maps.apple.com/?ll=${lat},${lon}&q=${lat},${lon}`,
  },
  { ...GOOGLE_MAPS, queryScheme: 'comgooglemaps' },
  ORGANIC_MAPS,
  {
    appName: 'OsmAnd',
    queryScheme: 'osmandmaps',
    buildUrl: (lat, lon) => `osmandmaps://?lat=${lat}&lon=${lon}&z=17`,
  },
];

export const ANDROID_MAP_APPS: MapApp[] = [
  // Other apps also claim Google's geo and google.navigation schemes.
  { ...GOOGLE_MAPS, queryScheme: 'google.streetview' },
  ORGANIC_MAPS,
  {
    appName: 'OsmAnd',
    queryScheme: 'osmand.geo',
    buildUrl: (lat, lon) => `osmand.geo:${lat},${lon}?z=17`,
  },
  {
    appName: 'Another maps app',
    queryScheme: 'geo',
    buildUrl: (lat, lon) => `geo:${lat},${lon}?q=${lat},${lon}`,
  },
];

/** Returns links to the installed maps apps and to map websites. They carry only `coordinates`. */
export async function getMapLinks(
  links: Pick<Links, 'canOpenUrl'>,
  coordinates: Coordinates,
  platform: string
): Promise<MapLink[]> {
  // toFixed never writes an exponent, which maps apps do not read.
  const lat = coordinates.lat.toFixed(6);
  const lon = coordinates.lon.toFixed(6);
  const mapLinks: MapLink[] = [];
  for (const app of platform === 'android' ? ANDROID_MAP_APPS : IOS_MAP_APPS) {
    const url = app.buildUrl(lat, lon);
    const isInstalled = await links.canOpenUrl(`${app.queryScheme}://`);
    if (isInstalled || url.startsWith('https:')) {
      mapLinks.push({ appName: app.appName, url, isWebsite: !isInstalled });
    }
  }
  const url = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`;
  return [...mapLinks, { appName: 'OpenStreetMap', url, isWebsite: true }];
}
