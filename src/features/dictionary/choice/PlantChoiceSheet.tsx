import { useObservable, useValue } from '@legendapp/state/react';
import { EmptyHint } from '@/components/EmptyHint';
import { ChoiceSheet, type ChoiceSheetHeading } from '@/components/overlays/ChoiceSheet';
import { PlantRow } from '@/components/PlantRow';
import { SearchField } from '@/components/SearchField';
import { VirtualList } from '@/components/VirtualList';
import { InListBadge } from '@/features/dictionary/choice/InListBadge';
import { NewPlantRow } from '@/features/dictionary/choice/NewPlantRow';
import { usePlantChoiceRows } from '@/features/dictionary/choice/usePlantChoiceRows';
import { PlantLookupButton } from '@/features/dictionary/links/PlantLookupButton';
import { formatNewPlantName } from '@/features/dictionary/search/formatNewPlantName';
import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useRuntime';
import { useScrollReset } from '@/hooks/useScrollReset';
import { findOrCreateEntry } from '@/systems/dictionary/DictionaryEntries';
import { foldName } from '@/systems/dictionary/EntryRows';
import type { DictionaryEntry } from '@/types/Models';

export type ChosenPlant = Pick<DictionaryEntry, 'id' | 'scientificName'>;

export interface PlantChoiceOptions extends ChoiceSheetHeading {
  /** This list's plants are offered first, unless `isAddingToList`. */
  listId?: string;
  /** Marks the plants that the list already has. */
  isAddingToList?: boolean;
}

interface PlantChoiceSheetProps extends PlantChoiceOptions {
  onClose(plant?: ChosenPlant): void;
}

export function PlantChoiceSheet({
  listId,
  isAddingToList = false,
  onClose,
  ...heading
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
    <NewPlantRow scientificName={newName} onPress={() => createPlant(newName)} />
  );
  const emptyHint =
    newName === undefined
      ? 'Type the plant’s name to add it to your dictionary.'
      : 'No plant in your dictionary matches.';
  const searchField = (
    <SearchField
      label="Search plants"
      placeholder="Search or add a plant"
      value={searchText}
      onChangeText={(text) => searchText$.set(text)}
    />
  );

  return (
    <ChoiceSheet {...heading} searchField={searchField} onDismiss={onClose}>
      <VirtualList
        ref={listRef}
        rows={rows}
        keyExtractor={(plant) => plant.id}
        renderRow={(plant) => (
          <PlantRow
            plant={plant}
            sectionLabel={plant.sectionLabel}
            trailing={isAddingToList && plant.listId !== null && <InListBadge />}
            accessory={<PlantLookupButton scientificName={plant.scientificName} />}
            onPress={() => onClose(plant)}
          />
        )}
        estimatedItemSize={60}
        onEndReached={loadNextPage}
        emptyState={<EmptyHint text={emptyHint} />}
      />
      {/* Outside the list, whose end recedes as further pages load. */}
      {newPlantRow}
    </ChoiceSheet>
  );
}
