import { useObservable, useValue } from '@legendapp/state/react';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PlantRow } from '@/components/PlantRow';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { Thumbnail } from '@/components/Thumbnail';
import { VirtualList } from '@/components/VirtualList';
import { usePlantChoiceRows } from '@/features/dictionary/choice/usePlantChoiceRows';
import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useRuntime';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { foldName } from '@/systems/dictionary/EntryRows';
import type { DictionaryEntry } from '@/types/Models';
import { capitalizeFirstLetter, collapseWhitespace } from '@/utils/formatText';

export type ChosenPlant = Pick<DictionaryEntry, 'id' | 'scientificName'>;

export interface PlantChoiceOptions {
  title: string;
  subtitle?: ReactNode;
  /** The picture that is being labelled. */
  pictureFilePath?: string;
  /** This list's plants are offered first, unless `areListPlantsHidden`. */
  listId?: string;
  areListPlantsHidden?: boolean;
  dismissLabel?: string;
}

interface PlantChoiceSheetProps extends PlantChoiceOptions {
  onClose(plant?: ChosenPlant): void;
}

export function PlantChoiceSheet({
  title,
  subtitle,
  pictureFilePath,
  listId,
  areListPlantsHidden = false,
  dismissLabel = 'Cancel',
  onClose,
}: PlantChoiceSheetProps) {
  const database = useDatabase();
  const searchText$ = useObservable('');
  const searchText = useValue(searchText$);
  const { rows, loadNextPage } = usePlantChoiceRows(searchText, listId, areListPlantsHidden);

  const newName = capitalizeFirstLetter(collapseWhitespace(searchText));
  const isNameListed = rows?.some(
    (row) => foldName(row.plant.scientificName) === foldName(newName)
  );
  const createPlant = useAction(async () => {
    onClose(await findOrCreateEntry(database, { scientificName: newName }));
  });

  const newPlantRow = (
    <ListRow
      title={`Add “${newName}” as a new plant`}
      titleClassName="font-semibold text-accent"
      leading={<IconTile icon={Plus} className="h-12 w-12 rounded-lg" />}
      onPress={createPlant}
    />
  );
  const emptyHint = (
    <Text className="px-8 py-8 text-center text-base text-content-muted">
      Type the plant’s name to add it to your dictionary.
    </Text>
  );

  return (
    <View role="dialog" aria-label={title} className="h-[520px] shrink">
      <View className="flex-row items-center gap-3 px-4 pb-3">
        {pictureFilePath !== undefined && (
          <Thumbnail filePath={pictureFilePath} className="h-16 w-16" />
        )}
        <View className="flex-1">
          <Text role="heading" className="text-xl font-semibold text-content">
            {title}
          </Text>
          {subtitle}
        </View>
        <Button label={dismissLabel} variant="text" onPress={onClose} />
      </View>
      <SearchField
        label="Search plants"
        placeholder="Search or add a plant"
        value={searchText}
        onChangeText={(text) => searchText$.set(text)}
        className="mx-4 mb-1"
      />
      <VirtualList
        rows={rows}
        keyExtractor={(row) => row.plant.id}
        renderRow={(row) => (
          <>
            {row.sectionLabel && (
              <SectionLabel label={row.sectionLabel} className="px-4 pb-1 pt-3" />
            )}
            <PlantRow plant={row.plant} onPress={() => onClose(row.plant)} />
          </>
        )}
        estimatedItemSize={60}
        onEndReached={loadNextPage}
        emptyState={newName === '' ? emptyHint : null}
        footer={newName !== '' && !isNameListed ? newPlantRow : null}
      />
    </View>
  );
}
