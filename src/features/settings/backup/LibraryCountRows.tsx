import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { MenuGroup } from '@/components/menus/MenuGroup';
import type { LibraryCounts } from '@/systems/backup/BackupRows';
import { formatNumber } from '@/utils/formatText';

/** What a backup holds. */
export function LibraryCountRows({ counts }: { counts: LibraryCounts }) {
  const rows = [
    { icon: NotebookText, label: 'Lists', count: counts.listCount },
    { icon: Images, label: 'Pictures', count: counts.pictureCount },
    { icon: MapPin, label: 'Markers', count: counts.markerCount },
    { icon: BookOpen, label: 'Dictionary entries', count: counts.entryCount },
  ];
  return (
    <MenuGroup>
      {rows.map(({ icon, label, count }) => (
        <View key={label} accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
          <Icon icon={icon} color="content" />
          <Text className="flex-1 text-base text-content">{label}</Text>
          <Text className="text-base text-content-muted">{formatNumber(count)}</Text>
        </View>
      ))}
    </MenuGroup>
  );
}
