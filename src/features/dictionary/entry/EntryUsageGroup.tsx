import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { Thumbnail } from '@/components/Thumbnail';
import type { EntryUsage } from '@/systems/dictionary/EntryUsage';
import { formatCount, joinDetails } from '@/utils/formatText';

interface EntryUsageGroupProps {
  usages: EntryUsage[];
  onPress(usage: EntryUsage): void;
}

export function EntryUsageGroup({ usages, onPress }: EntryUsageGroupProps) {
  return (
    <MenuGroup>
      {usages.map((usage) => (
        <ListRow
          key={usage.listId}
          title={usage.listName}
          subtitle={joinDetails(
            usage.pictureCount > 0 && formatCount(usage.pictureCount, 'picture'),
            usage.markerCount > 0 && formatCount(usage.markerCount, 'marker')
          )}
          leading={<Thumbnail filePath={usage.pictureFilePath} className="h-10 w-10 bg-surface" />}
          trailing={<Icon icon={ChevronRight} color="content-muted" />}
          onPress={() => onPress(usage)}
          className="px-3.5 py-2.5"
        />
      ))}
    </MenuGroup>
  );
}
