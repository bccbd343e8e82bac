import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Platform } from 'react-native';
import { useMenu } from '@/components/overlays/useMenu';
import { useOverlays, useServices } from '@/hooks/useRuntime';
import { buildMapLinks, type MapLink } from '@/systems/markers/MapLinks';
import type { Coordinates } from '@/types/Models';
import { logError } from '@/utils/logError';

/** Returns a function that offers a choice of maps apps for a location. */
export function useOpenInMaps(): (coordinates: Coordinates) => Promise<void> {
  const { links, network } = useServices();
  const { showBanner } = useOverlays();
  const showMenu = useMenu();

  async function openLink({ appName, url, isWebsite }: MapLink) {
    if (isWebsite && !network.isOnline()) {
      const detail = `${appName} needs a connection.`;
      showBanner({ tone: 'warning', icon: WifiOff, title: 'Offline', detail });
      return;
    }
    try {
      await links.openUrl(url);
    } catch (error) {
      logError('openUrl', error);
      showBanner({ tone: 'warning', title: 'No app opened the map', detail: 'Try another one.' });
    }
  }

  return function openInMaps(coordinates) {
    const items = buildMapLinks(coordinates, Platform.OS).map((link) => ({
      icon: link.isWebsite ? Globe : MapIcon,
      label: link.appName,
      onPress: () => openLink(link),
    }));
    return showMenu('Open in maps', [items]);
  };
}
