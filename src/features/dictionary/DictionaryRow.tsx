import { useNavigation } from '@react-navigation/native';
import { Keyboard, Text } from 'react-native';
import { PlantRow } from '@/components/PlantRow';
import type { SectionRow } from '@/features/dictionary/search/useSectionRows';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { PlantSummary } from '@/systems/dictionary/PlantSummaries';

export function DictionaryRow({ plant }: { plant: SectionRow<PlantSummary> }) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  function openEntry() {
    Keyboard.dismiss();
    navigation.navigate('Entry', { entryId: plant.id });
  }

  const family = plant.family !== null && !isCompact && (
    <Text numberOfLines={1} className="max-w-[30%] text-xs text-content-muted">
      {plant.family}
    </Text>
  );
  return (
    <PlantRow
      plant={plant}
      sectionLabel={plant.sectionLabel}
      trailing={family}
      onPress={openEntry}
    />
  );
}
