import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Keyboard, Pressable, Text } from 'react-native';
import { Icon } from '@/components/Icon';
import { PictureCount } from '@/components/PictureCount';
import { PlantRow } from '@/components/PlantRow';
import type { SectionRow } from '@/features/dictionary/search/useSectionRows';
import { useSeenToggle } from '@/features/lists/plants/useSeenToggle';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { ListPlantSummary } from '@/systems/lists/ListPlantQueries';

export function ListPlantRow({ plant }: { plant: SectionRow<ListPlantSummary> }) {
  const { id: entryId, listId, firstObservedAt, pictureCount } = plant;
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const toggleSeen = useSeenToggle({ listId, entryId, firstObservedAt });
  const isSeen = firstObservedAt !== null;

  function openPlant() {
    Keyboard.dismiss();
    navigation.navigate('ListPlant', { listId, entryId });
  }

  const notYetLabel = !isCompact && <Text className="text-sm text-content-muted">Not yet</Text>;
  const checkbox = (
    <Pressable
      role="checkbox"
      aria-label={`Seen: ${plant.scientificName}`}
      aria-checked={isSeen}
      onPress={() => toggleSeen()}
      className="w-14 items-center justify-center active:opacity-60"
    >
      <Icon
        icon={isSeen ? CircleCheck : Circle}
        color={isSeen ? 'accent' : 'content-muted'}
        size={24}
      />
    </Pressable>
  );
  return (
    <PlantRow
      plant={plant}
      size={isCompact ? 'regular' : 'large'}
      sectionLabel={plant.sectionLabel}
      trailing={isSeen || pictureCount > 0 ? <PictureCount count={pictureCount} /> : notYetLabel}
      accessory={checkbox}
      onPress={openPlant}
    />
  );
}
