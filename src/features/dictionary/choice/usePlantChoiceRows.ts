import { useMemo } from 'react';
import { type PagedRows, usePagedQuery } from '@/hooks/usePagedQuery';
import { getEntryPage } from '@/systems/dictionary/DictionarySearch';
import type { PlantSummary } from '@/systems/dictionary/PlantSummaries';
import { getListPlantPage } from '@/systems/lists/ListPlantQueries';

export interface PlantChoiceRow {
  plant: PlantSummary;
  /** Set on the first row of each section. */
  sectionLabel?: string;
}

function createSection(sectionLabel: string, plants: PlantSummary[]): PlantChoiceRow[] {
  return plants.map((plant, index) => (index === 0 ? { plant, sectionLabel } : { plant }));
}

/** The matching plants of the list, followed by the rest of the dictionary. */
export function usePlantChoiceRows(
  searchText: string,
  listId: string | undefined,
  areListPlantsHidden: boolean
): PagedRows<PlantChoiceRow> {
  const listPlants = usePagedQuery(getListPlantPage, {
    listId: areListPlantsHidden ? null : (listId ?? null),
    searchText,
    sortOrder: 'date',
  });
  const entries = usePagedQuery(getEntryPage, { searchText, excludedListId: listId });

  const rows = useMemo(() => {
    if (!listPlants.rows || !entries.rows) {
      return undefined;
    }
    return [
      ...createSection('In this list', listPlants.rows),
      ...createSection('Dictionary', listPlants.hasNextPage ? [] : entries.rows),
    ];
  }, [listPlants, entries]);

  return { ...(listPlants.hasNextPage ? listPlants : entries), rows };
}
