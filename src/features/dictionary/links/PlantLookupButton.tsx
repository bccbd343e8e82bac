import ScanSearch from 'lucide-react-native/icons/scan-search';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { useMenu } from '@/components/overlays/useMenu';
import { usePlantLinks } from '@/features/dictionary/links/usePlantLinks';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Offers a plant's links in a menu, for a row whose own tap does not lead to `PlantLinks`. */
export function PlantLookupButton({ scientificName }: { scientificName: string }) {
  const showMenu = useMenu();
  const value = useIsOnline() ? undefined : 'Offline';
  const items = usePlantLinks(scientificName).map((link) => ({ ...link, value }));
  return (
    <Pressable
      role="link"
      aria-label={`Look up ${scientificName}`}
      onPress={() => showMenu('Look up this plant', [items])}
      className="w-14 items-center justify-center active:opacity-60"
    >
      <Icon icon={ScanSearch} color="content-muted" />
    </Pressable>
  );
}
