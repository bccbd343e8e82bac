import { type SectionRow, useSectionRows } from '@/features/dictionary/search/useSectionRows';
import { type PagedRows, usePagedQuery } from '@/hooks/usePagedQuery';
import { type EntrySummary, getEntryPage } from '@/systems/dictionary/DictionarySearch';
import { getPlantChoicePage } from '@/systems/lists/ListPlantQueries';

function getSectionLabel(plant: EntrySummary): string {
  return plant.listId === null ? 'Dictionary' : 'In this list';
}

/** The matching entries. Those of the list come first in their own section, unless adding to it. */
export function usePlantChoiceRows(
  searchText: string,
  listId: string | undefined,
  isAddingToList: boolean
): PagedRows<SectionRow<EntrySummary>> {
  const query = isAddingToList ? getEntryPage : getPlantChoicePage;
  const plants = usePagedQuery(query, { listId, searchText });
  const rows = useSectionRows(plants.rows, isAddingToList ? undefined : getSectionLabel);
  return { ...plants, rows };
}
