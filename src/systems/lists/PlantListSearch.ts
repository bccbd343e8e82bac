import type { SqlReader } from '@/systems/database/Database';
import { foldName } from '@/systems/dictionary/EntryRows';
import {
  getPlantListPage,
  getUnassignedList,
  type PlantListSummary,
} from '@/systems/lists/PlantListQueries';

/** SQLite reads a negative LIMIT as no limit. */
const ALL_ROWS = { limit: -1, offset: 0 };

export interface PlantListScope {
  excludedListId?: string;
  /** Adds Unassigned after the user's lists. */
  isUnassignedIncluded?: boolean;
}

/** Returns every list in `scope`, newest first. */
export async function getPlantListsInScope(
  reader: SqlReader,
  scope: PlantListScope
): Promise<PlantListSummary[]> {
  const lists = await getPlantListPage(reader, ALL_ROWS);
  if (scope.isUnassignedIncluded) {
    lists.push(await getUnassignedList(reader));
  }
  return lists.filter((list) => list.id !== scope.excludedListId);
}

function foldSearchText(text: string): string {
  return foldName(text).replace(/[\u0300-\u036f]/g, '');
}

/** Keeps the lists whose name or place has each word of `searchText`, ignoring case and accents. */
export function filterPlantLists(
  lists: PlantListSummary[],
  searchText: string
): PlantListSummary[] {
  const words = foldSearchText(searchText).split(' ');
  return lists.filter((list) => {
    const listText = foldSearchText(`${list.name} ${list.place ?? ''}`);
    return words.every((word) => listText.includes(word));
  });
}
