import type { SqlReader } from '@/systems/database/Database';
import { type Page, selectOptionalRow } from '@/systems/database/Statements';
import { type EntrySummary, selectEntrySummaries } from '@/systems/dictionary/DictionarySearch';
import {
  buildSearchOrder,
  type NameSearch,
  type SearchResult,
  searchNames,
} from '@/systems/dictionary/NameSearch';
import { type PlantSummary, selectPlantSummaries } from '@/systems/dictionary/PlantSummaries';
import type { ListPlant, SortOrder } from '@/types/Models';

export interface ListPlantSummary
  extends PlantSummary,
    Pick<ListPlant, 'listId' | 'firstObservedAt'> {
  /** Pictures of this plant in this list. */
  pictureCount: number;
}

/** The counts are of this plant in this list. */
export interface ListPlantDetails extends ListPlant {
  listName: string;
  pictureCount: number;
  markerCount: number;
}

export type ChecklistFilter = 'all' | 'seen' | 'notYet';

interface ListPlantScope {
  listId: string;
  sortOrder: SortOrder;
  /** Defaults to `all`. */
  checklistFilter?: ChecklistFilter;
}

export interface ListPlantFilter extends ListPlantScope {
  searchText: string;
}

const ORDER_CLAUSES: Record<SortOrder, string> = {
  name: 'plant.sortName',
  date: 'plant.latestPictureAt DESC, plant.sortName',
};

const CHECKLIST_CONDITIONS: Record<ChecklistFilter, string> = {
  all: 'TRUE',
  seen: 'plant.firstObservedAt IS NOT NULL',
  notYet: 'plant.firstObservedAt IS NULL',
};

/** Returns null when the list does not have the plant. */
export function getListPlantDetails(
  reader: SqlReader,
  listId: string,
  entryId: string
): Promise<ListPlantDetails | null> {
  return selectOptionalRow(
    reader,
    `SELECT plant.id, listId, entryId, notes, addedAt, firstObservedAt, plant.pictureCount,
       list.name AS listName,
       (SELECT count(*) FROM markers WHERE entryId = plant.entryId AND listId = list.id)
         AS markerCount
     FROM listPlants AS plant JOIN plantLists AS list ON list.id = plant.listId
     WHERE listId = ? AND entryId = ?`,
    [listId, entryId]
  );
}

/** Returns one page of a list's plants. In date order, plants without pictures come last. */
export function getListPlantPage(
  reader: SqlReader,
  page: Page,
  filter: ListPlantFilter
): Promise<(ListPlantSummary & SearchResult)[]> {
  return searchNames(reader, page, filter.searchText, (search, searchPage) =>
    selectListPlants(reader, searchPage, search, filter)
  );
}

/** Returns one page of a list's plants by latest picture, followed by the other entries. */
export function getPlantChoicePage(
  reader: SqlReader,
  page: Page,
  { listId, searchText }: { listId?: string; searchText: string }
): Promise<(EntrySummary & SearchResult)[]> {
  return searchNames(reader, page, searchText, async (search, { limit, offset }) => {
    // The number of list plants is unknown, so both parts are read from offset 0.
    const rowCount = offset + limit;
    const plants: EntrySummary[] = [];
    if (listId !== undefined) {
      const scope = { listId, sortOrder: 'date' } as const;
      const listPage = { limit: rowCount, offset: 0 };
      plants.push(...(await selectListPlants(reader, listPage, search, scope)));
    }
    const scope = { listId, areListPlantsExcluded: true };
    const entryPage = { limit: rowCount - plants.length, offset: 0 };
    plants.push(...(await selectEntrySummaries(reader, entryPage, search, scope)));
    return plants.slice(offset);
  });
}

function selectListPlants(
  reader: SqlReader,
  page: Page,
  search: NameSearch,
  { listId, sortOrder, checklistFilter = 'all' }: ListPlantScope
): Promise<ListPlantSummary[]> {
  // CROSS JOIN makes SQLite start from the matches instead of scanning the whole list.
  const joinOperator = search.isRanked ? 'CROSS JOIN' : 'JOIN';
  return selectPlantSummaries(
    reader,
    `WITH entry AS (${search.sql})
     SELECT entry.id, entry.scientificName, entry.commonNames, entry.family,
       plant.listId, plant.pictureCount, plant.firstObservedAt,
       (SELECT filePath FROM pictures WHERE listId = plant.listId AND entryId = entry.id
        ORDER BY takenDay DESC, takenAt DESC LIMIT 1) AS pictureFilePath
     FROM entry ${joinOperator} listPlants AS plant ON plant.entryId = entry.id
     WHERE plant.listId = ? AND ${CHECKLIST_CONDITIONS[checklistFilter]}
     ORDER BY ${buildSearchOrder(search, ORDER_CLAUSES[sortOrder])} LIMIT ? OFFSET ?`,
    [...search.parameters, listId, page.limit, page.offset]
  );
}
