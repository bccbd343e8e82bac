import ListPlus from 'lucide-react-native/icons/list-plus';
import { View } from 'react-native';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { MenuRow } from '@/components/menus/MenuRow';
import { SectionLabel } from '@/components/SectionLabel';
import { EntryUsageGroup } from '@/features/dictionary/entry/EntryUsageGroup';
import { useAddToList } from '@/features/dictionary/entry/useAddToList';
import { useOpenUsage } from '@/features/dictionary/entry/useOpenUsage';
import type { EntryUsage } from '@/systems/dictionary/EntryUsage';
import { formatCount } from '@/utils/formatText';

interface EntryListsProps {
  entryId: string;
  usages: EntryUsage[];
}

export function EntryLists({ entryId, usages }: EntryListsProps) {
  const openUsage = useOpenUsage(entryId);
  const addToList = useAddToList(entryId);
  const listUsages = usages.filter((usage) => usage.kind === 'listPlant');
  const otherUsages = usages.filter((usage) => usage.kind !== 'listPlant');

  return (
    <>
      {listUsages.length > 0 ? (
        <View>
          <SectionLabel label={`In ${formatCount(listUsages.length, 'list')}`} />
          <EntryUsageGroup usages={listUsages} onPress={openUsage} />
        </View>
      ) : (
        <View>
          <SectionLabel label="Not in a list yet" />
          <MenuGroup>
            <MenuRow icon={ListPlus} label="Add to a list" onPress={addToList} />
          </MenuGroup>
        </View>
      )}
      {otherUsages.length > 0 && (
        <View>
          <SectionLabel label="Pictures and markers elsewhere" />
          <EntryUsageGroup usages={otherUsages} onPress={openUsage} />
        </View>
      )}
    </>
  );
}
