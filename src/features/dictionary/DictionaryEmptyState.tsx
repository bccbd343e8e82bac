import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flower from 'lucide-react-native/icons/flower-2';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { formatNewPlantName } from '@/features/dictionary/search/formatNewPlantName';
import { NoMatchState } from '@/features/dictionary/search/NoMatchState';
import type { EntryFilter } from '@/systems/dictionary/DictionarySearch';
import { formatMonth } from '@/utils/months';

export interface DictionaryFilterProps {
  filter: EntryFilter;
  /** Clears `filter.bloomMonth`. */
  onShowAll(): void;
}

export function DictionaryEmptyState({ filter, onShowAll }: DictionaryFilterProps) {
  const navigation = useNavigation();
  const isSearching = filter.searchText.trim() !== '';

  if (filter.bloomMonth !== undefined) {
    return (
      <EmptyState
        icon={Flower}
        title={`${isSearching ? 'No match' : 'Nothing'} in bloom in ${formatMonth(filter.bloomMonth)}`}
        detail="A plant shows here when its entry says that it blooms this month."
      >
        <Button label="Show all plants" variant="secondary" onPress={onShowAll} />
      </EmptyState>
    );
  }

  const scientificName = formatNewPlantName(filter.searchText);
  const createButton = (
    <Button
      label="Create an entry"
      icon={Plus}
      onPress={() => navigation.navigate('EntryEditor', { scientificName })}
    />
  );
  if (isSearching) {
    return <NoMatchState>{createButton}</NoMatchState>;
  }
  return (
    <EmptyState
      icon={BookOpen}
      title="No plants yet"
      detail="Each plant you name or import gets one entry here, shared by all your lists."
    >
      {createButton}
    </EmptyState>
  );
}
