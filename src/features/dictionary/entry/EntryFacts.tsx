import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { Text, View } from 'react-native';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { MenuRow } from '@/components/menus/MenuRow';
import { SectionLabel } from '@/components/SectionLabel';
import { BloomCalendar } from '@/features/dictionary/entry/BloomCalendar';
import type { DictionaryEntry } from '@/types/Models';

export function EntryFacts({ entry }: { entry: DictionaryEntry }) {
  const navigation = useNavigation();
  const { description, habitat, bloomMonths } = entry;

  if (description === null && habitat === null && bloomMonths.length === 0) {
    return (
      <MenuGroup>
        <MenuRow
          icon={Pencil}
          label="Add details"
          detail="Description, habitat and when it blooms"
          onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
        />
      </MenuGroup>
    );
  }
  return (
    <>
      {description !== null && (
        <Text selectable className="text-base text-content">
          {description}
        </Text>
      )}
      {habitat !== null && (
        <View>
          <SectionLabel label="Habitat" className="pb-0.5" />
          <Text selectable className="text-base text-content">
            {habitat}
          </Text>
        </View>
      )}
      {bloomMonths.length > 0 && <BloomCalendar bloomMonths={bloomMonths} />}
    </>
  );
}
