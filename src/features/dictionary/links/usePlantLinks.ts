import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { IconAction } from '@/components/IconButton';
import { useAction } from '@/hooks/useAction';
import { useOverlays, useServices } from '@/hooks/useRuntime';
import { buildEncyclopediaUrl, buildImageSearchUrl } from '@/systems/dictionary/PlantUrls';

const OFFLINE_BANNER = {
  tone: 'warning',
  icon: WifiOff,
  title: 'Offline',
  detail: 'Connect to the internet to look this plant up.',
} as const;

/** Returns the actions that open the image search and the encyclopedia in the system browser. */
export function usePlantLinks(scientificName: string): IconAction[] {
  const { links, network } = useServices();
  const { showBanner } = useOverlays();

  const openLink = useAction(async (url: string) => {
    if (network.isOnline()) {
      await links.openUrl(url);
    } else {
      showBanner(OFFLINE_BANNER);
    }
  });

  return [
    {
      icon: ScanSearch,
      label: 'Image search',
      onPress: () => openLink(buildImageSearchUrl(scientificName)),
    },
    {
      icon: BookOpenText,
      label: 'Encyclopedia',
      onPress: () => openLink(buildEncyclopediaUrl(scientificName)),
    },
  ];
}
