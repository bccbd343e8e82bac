import type { Coordinates } from '@/types/Models';

export interface MapLink {
  appName: string;
  url: string;
  /** A maps app may hold downloaded maps, but a website needs the network. */
  isWebsite: boolean;
}

/** Returns the links that show a location. They carry the coordinates and nothing else. */
export function buildMapLinks(coordinates: Coordinates, platform: string): MapLink[] {
  // toFixed never writes an exponent, which maps apps do not read.
  const lat = coordinates.lat.toFixed(6);
  const lon = coordinates.lon.toFixed(6);
  const point = `${lat},${lon}`;
  const googleLink = {
    appName: 'Google Maps',
    url: `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(point)}`,
    isWebsite: false,
  };
  const openStreetMapLink = {
    appName: 'OpenStreetMap',
    url: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`,
    isWebsite: true,
  };
  if (platform === 'android') {
    const geoLink = {
      appName: 'Another maps app',
      url: `geo:${point}?q=${point}`,
      isWebsite: false,
    };
    return [googleLink, openStreetMapLink, geoLink];
  }
  const appleUrl = `https://maps.apple.com/?ll=${point}&q=${point}`;
  return [
    { appName: 'Apple Maps', url: appleUrl, isWebsite: false },
    googleLink,
    openStreetMapLink,
  ];
}
