import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import { Platform } from 'react-native';
import type { MenuItem } from '@/components/menus/MenuRow';
import { useMenu } from '@/components/overlays/useMenu';
import { useAction } from '@/hooks/useAction';
import { useOpenWebsite } from '@/hooks/useOpenWebsite';
import { useOverlays, useServices } from '@/hooks/useRuntime';
import { getMapLinks, type MapLink } from '@/systems/markers/MapLinks';
import type { Coordinates } from '@/types/Models';
import { logError } from '@/utils/logError';

/** Returns a function that offers the installed maps apps, then map websites, for a location. */
export function useOpenInMaps(): (coordinates: Coordinates) => Promise<void> {
  const { links } = useServices();
  const { showBanner } = useOverlays();
  const showMenu = useMenu();
  const openWebsite = useOpenWebsite('Connect to the internet to open this map.');

  async function openApp({ appName, url }: MapLink) {
    try {
      await links.openUrl(url);
    } catch (error) {
      logError('openUrl', error);
      showBanner({ tone: 'warning', title: `${appName} didn’t open`, detail: 'Try another map.' });
    }
  }

  function createMenuItem(link: MapLink): MenuItem {
    return link.isWebsite
      ? {
          icon: Globe,
          label: link.appName,
          detail: 'Website',
          onPress: () => openWebsite(link.url),
        }
      : { icon: MapIcon, label: link.appName, onPress: () => openApp(link) };
  }

  return useAction(async (coordinates: Coordinates) => {
    const mapLinks = await getMapLinks(links, coordinates, Platform.OS);
    await showMenu('Open in maps', [
      mapLinks.filter((link) => !link.isWebsite).map(createMenuItem),
      mapLinks.filter((link) => link.isWebsite).map(createMenuItem),
    ]);
  });
}
