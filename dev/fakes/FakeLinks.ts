import type { Observable } from '@legendapp/state';
import type { Links } from '@/types/services/Links';
import type { DeviceState } from './DeviceState';
import type { FakeHost } from './FakeHost';

const STANDARD_SCHEMES = ['maps', 'comgooglemaps', 'google.streetview', 'geo'];
const INSTALLED_SCHEMES: Record<DeviceState['mapsApps'], string[]> = {
  standard: STANDARD_SCHEMES,
  all: [...STANDARD_SCHEMES, 'om', 'osmandmaps', 'osmand.geo'],
  none: [],
};

export function createFakeLinks(host: FakeHost, device$: Observable<DeviceState>): Links {
  return {
    openUrl: async (url) => host.openUrl(url),
    canOpenUrl: async (url) =>
      INSTALLED_SCHEMES[device$.mapsApps.peek()].some((scheme) => url.startsWith(`${scheme}:`)),
    openAppSettings: async () => host.openAppSettings(),
  };
}
