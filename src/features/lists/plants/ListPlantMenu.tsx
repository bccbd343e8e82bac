import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { View } from 'react-native';
import { ExpandableText } from '@/components/ExpandableText';
import { Icon } from '@/components/Icon';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { MenuRow } from '@/components/menus/MenuRow';
import { SwitchRow } from '@/components/menus/SwitchRow';
import { useNotesEditor } from '@/features/lists/plants/useNotesEditor';
import { useSeenToggle } from '@/features/lists/plants/useSeenToggle';
import type { ListPlant } from '@/types/Models';
import { formatShortDate } from '@/utils/formatDates';

export function ListPlantMenu({ plant }: { plant: ListPlant }) {
  const { entryId, firstObservedAt, notes } = plant;
  const navigation = useNavigation();
  const toggleSeen = useSeenToggle(plant);
  const editNotes = useNotesEditor(plant);
  const chevron = <Icon icon={ChevronRight} color="content-muted" />;

  return (
    <View className="px-4 pb-3">
      <MenuGroup>
        <SwitchRow
          icon={CircleCheck}
          label="Seen"
          detail={
            firstObservedAt === null ? 'Not yet' : `First on ${formatShortDate(firstObservedAt)}`
          }
          isChecked={firstObservedAt !== null}
          onChange={() => toggleSeen()}
        />
        <View>
          <MenuRow
            icon={NotebookPen}
            label={notes === null ? 'Add notes' : 'Edit notes'}
            trailing={chevron}
            onPress={editNotes}
          />
          {notes !== null && <ExpandableText text={notes} className="pb-3 pl-[46px] pr-3.5" />}
        </View>
        <MenuRow
          icon={BookOpen}
          label="Dictionary entry"
          trailing={chevron}
          onPress={() => navigation.navigate('Entry', { entryId })}
        />
      </MenuGroup>
    </View>
  );
}
