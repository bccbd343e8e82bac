import { useObservable, useValue } from '@legendapp/state/react';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PlantRow } from '@/components/PlantRow';
import { SearchField } from '@/components/SearchField';
import { Thumbnail } from '@/components/Thumbnail';
import { VirtualList } from '@/components/VirtualList';
import { usePlantChoiceRows } from '@/features/dictionary/choice/usePlantChoiceRows';
import { PlantLookupButton } from '@/features/dictionary/links/PlantLookupButton';
import { formatNewPlantName } from '@/features/dictionary/search/formatNewPlantName';
import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useRuntime';
import { useScrollReset } from '@/hooks/useScrollReset';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { foldName } from '@/systems/dictionary/EntryRows';
import { TITLE_MAX_FONT_SCALE } from '@/theme/fontScales';
import type { DictionaryEntry } from '@/types/Models';

export type ChosenPlant = Pick<DictionaryEntry, 'id' | 'scientificName'>;

export interface PlantChoiceOptions {
  title: string;
  subtitle?: ReactNode;
  /** The picture that is being labelled. */
  pictureFilePath?: string;
  /** This list's plants are offered first, unless `isAddingToList`. */
  listId?: string;
  /** Marks the plants that the list already has. */
  isAddingToList?: boolean;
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
  isAddingToList = false,
  dismissLabel = 'Cancel',
  onClose,
}: PlantChoiceSheetProps) {
  const database = useDatabase();
  const searchText$ = useObservable('');
  const searchText = useValue(searchText$);
  const { rows, loadNextPage } = usePlantChoiceRows(searchText, listId, isAddingToList);
  const listRef = useScrollReset(searchText);

  const createPlant = useAction(async (scientificName: string) => {
    onClose(await findOrCreateEntry(database, { scientificName }));
  });

  const newName = formatNewPlantName(searchText);
  const normalizedName = foldName(searchText);
  const isNameListed = rows?.some((plant) => foldName(plant.scientificName) === normalizedName);
  const newPlantRow = newName !== undefined && !isNameListed && (
    <ListRow
      title={`Add “${newName}” as a new plant`}
      titleClassName="font-semibold text-accent"
      leading={<IconTile icon={Plus} className="h-12 w-12 rounded-lg" />}
      onPress={() => createPlant(newName)}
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
          <Text
            role="heading"
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
            className="text-xl font-semibold text-content"
          >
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
        ref={listRef}
        rows={rows}
        keyExtractor={(plant) => plant.id}
        renderRow={(plant) => (
          <PlantRow
            plant={plant}
            sectionLabel={plant.sectionLabel}
            trailing={
              isAddingToList && plant.listId !== null && <Badge label="In list" tone="success" />
            }
            accessory={<PlantLookupButton scientificName={plant.scientificName} />}
            onPress={() => onClose(plant)}
          />
        )}
        estimatedItemSize={60}
        onEndReached={loadNextPage}
        emptyState={newName === undefined && emptyHint}
        footer={newPlantRow}
      />
    </View>
  );
}
