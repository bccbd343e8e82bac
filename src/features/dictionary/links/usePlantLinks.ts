import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { IconAction } from '@/components/IconButton';
import { useOpenWebsite } from '@/hooks/useOpenWebsite';
import { buildEncyclopediaUrl, buildImageSearchUrl } from '@/systems/dictionary/PlantUrls';

/** Returns the actions that open the image search and the encyclopedia in the system browser. */
export function usePlantLinks(scientificName: string): IconAction[] {
  const openLink = useOpenWebsite('Connect to the internet to look this plant up.');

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
