import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Chip } from '@/components/Chip';
import { usePlantLinks } from '@/features/dictionary/links/usePlantLinks';
import { useIsOnline } from '@/hooks/useIsOnline';

/** The Image search and Encyclopedia chips. */
export function PlantLinks({ scientificName }: { scientificName: string }) {
  const links = usePlantLinks(scientificName);
  const isOnline = useIsOnline();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {links.map((link) => (
        <Chip key={link.label} {...link} />
      ))}
      {!isOnline && <Badge label="Offline" tone="warning" icon={WifiOff} className="my-1.5" />}
    </View>
  );
}
