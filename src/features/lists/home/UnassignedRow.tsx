import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Thumbnail';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsCompact } from '@/hooks/useIsCompact';
import { getUnassignedPreview } from '@/systems/lists/PlantListQueries';
import { formatCount } from '@/utils/formatText';

function formatSubtitle(pictureCount: number): string {
  const pictures = formatCount(pictureCount, 'picture');
  return pictureCount === 0 ? pictures : `${pictures} to file`;
}

export function UnassignedRow() {
  const navigation = useNavigation();
  const thumbnailCount = useIsCompact() ? 0 : 3;
  const preview = useDatabaseQuery(getUnassignedPreview, thumbnailCount);

  const trailing = (
    <View className="flex-row items-center gap-[3px]">
      {preview?.filePaths.map((filePath) => (
        <Thumbnail key={filePath} filePath={filePath} className="h-[30px] w-[30px] rounded-md" />
      ))}
      <View className="pl-1.5">
        <Icon icon={ChevronRight} color="content-muted" size={18} />
      </View>
    </View>
  );
  return (
    <ListRow
      title="Unassigned"
      titleClassName="font-semibold"
      subtitle={preview && formatSubtitle(preview.pictureCount)}
      leading={<IconTile icon={Inbox} />}
      trailing={trailing}
      onPress={() => navigation.navigate('Unassigned')}
      className="mx-4 mb-3 rounded-2xl bg-surface-raised px-3 py-2.5"
    />
  );
}
