import { ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoverHeader } from '@/components/covers/CoverHeader';
import { CoverNavigationBar } from '@/components/covers/CoverNavigationBar';
import { useCoverScroll } from '@/components/covers/useCoverScroll';
import { EntryFacts } from '@/features/dictionary/entry/EntryFacts';
import { EntryLists } from '@/features/dictionary/entry/EntryLists';
import { EntryPictures } from '@/features/dictionary/entry/EntryPictures';
import { PlantHeading } from '@/features/dictionary/entry/PlantHeading';
import { useEntryActions } from '@/features/dictionary/entry/useEntryActions';
import type { PagedRows } from '@/hooks/usePagedQuery';
import type { EntryUsage } from '@/systems/dictionary/EntryUsage';
import type { PictureSummary } from '@/systems/pictures/PictureQueries';
import type { DictionaryEntry, EntrySource } from '@/types/Models';
import { formatShortDate } from '@/utils/formatDates';
import { joinDetails } from '@/utils/formatText';

const SOURCE_LABELS: Record<EntrySource, string> = {
  user: 'Added by you',
  csv: 'From a CSV file',
  herbarium: 'From a herbarium file',
  shared: 'From a shared list',
};

interface EntryDetailProps {
  entry: DictionaryEntry;
  usages: EntryUsage[];
  pictures: PagedRows<PictureSummary>;
}

export function EntryDetail({ entry, usages, pictures }: EntryDetailProps) {
  const insets = useSafeAreaInsets();
  const actions = useEntryActions(entry, usages);
  const { isCoverVisible, handleScroll } = useCoverScroll();
  const pictureCount = usages.reduce((sum, usage) => sum + usage.pictureCount, 0);

  return (
    <View className="flex-1 bg-surface">
      <CoverNavigationBar
        title={entry.scientificName}
        isCoverVisible={isCoverVisible}
        actions={actions}
      />
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <CoverHeader filePath={pictures.rows?.[0]?.filePath ?? null} />
        <PlantHeading entry={entry} className="pt-3" />
        <View className="gap-4 px-4 pb-6">
          <EntryFacts entry={entry} />
          <EntryLists entryId={entry.id} usages={usages} />
          <EntryPictures entryId={entry.id} pictures={pictures} pictureCount={pictureCount} />
          <Text className="text-xs text-content-muted">
            {joinDetails(
              SOURCE_LABELS[entry.source],
              `Updated ${formatShortDate(entry.updatedAt)}`
            )}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
