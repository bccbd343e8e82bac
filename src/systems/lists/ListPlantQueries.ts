import type { SqlReader } from '@/systems/database/Database';
import type { Page } from '@/systems/database/Statements';
import { buildSearchCondition } from '@/systems/dictionary/DictionarySearch';
import { type PlantSummary, selectPlantSummaries } from '@/systems/dictionary/PlantSummaries';
import type { SortOrder, Timestamp } from '@/types/Models';

export interface ListPlantSummary extends PlantSummary {
  /** Pictures of this plant in this list. */
  pictureCount: number;
  firstObservedAt: Timestamp | null;
}

export interface ListPlantFilter {
  /** Null matches no list. */
  listId: string | null;
  searchText: string;
  sortOrder: SortOrder;
}

const ORDER_CLAUSES: Record<SortOrder, string> = {
  name: 'plant.sortName',
  date: 'plant.latestPictureAt DESC, plant.sortName',
};

/** Returns one page of a list's plants. In date order, plants without pictures come last. */
export function getListPlantPage(
  reader: SqlReader,
  page: Page,
  filter: ListPlantFilter
): Promise<ListPlantSummary[]> {
  const search = buildSearchCondition(filter.searchText);
  return selectPlantSummaries(
    reader,
    `SELECT entry.id, entry.scientificName, entry.commonNames, entry.family,
       plant.pictureCount, plant.firstObservedAt,
       (SELECT filePath FROM pictures WHERE listId = plant.listId AND entryId = entry.id
        ORDER BY takenDay DESC, takenAt DESC LIMIT 1) AS pictureFilePath
     FROM listPlants AS plant JOIN dictionaryEntries AS entry ON entry.id = plant.entryId
     WHERE plant.listId = ? AND ${search.sql}
     ORDER BY ${ORDER_CLAUSES[filter.sortOrder]} LIMIT ? OFFSET ?`,
    [filter.listId, ...search.parameters, page.limit, page.offset]
  );
}
