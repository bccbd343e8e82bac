import BookOpen from 'lucide-react-native/icons/book-open';
import { Text, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { LargeTitle } from '@/components/LargeTitle';
import { Screen } from '@/components/Screen';
import { VirtualList } from '@/components/VirtualList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getEntryPage } from '@/systems/dictionary/DictionarySearch';

export function DictionaryScreen() {
  const { rows, loadNextPage } = usePagedQuery(getEntryPage, { searchText: '' });
  const emptyState = (
    <EmptyState icon={BookOpen} title="No plants yet" detail="Each plant you name is kept here." />
  );
  return (
    <Screen>
      <LargeTitle title="Dictionary" subtitle="Every plant you have named" />
      <VirtualList
        rows={rows}
        keyExtractor={(plant) => plant.id}
        renderRow={(plant) => (
          <View className="px-4 py-2">
            <Text className="text-base font-medium italic text-content">
              {plant.scientificName}
            </Text>
            <Text className="text-sm text-content-muted">{plant.commonNames.join(', ')}</Text>
          </View>
        )}
        onEndReached={loadNextPage}
        emptyState={emptyState}
      />
    </Screen>
  );
}
