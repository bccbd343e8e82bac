import type { SqlReader } from '@/systems/database/Database';
import { type Page, selectRow } from '@/systems/database/Statements';
import {
  buildSearchOrder,
  type NameSearch,
  type SearchResult,
  searchNames,
} from '@/systems/dictionary/NameSearch';
import { type PlantSummary, selectPlantSummaries } from '@/systems/dictionary/PlantSummaries';

export interface EntrySummary extends PlantSummary {
  /** The scope's `listId` when that list has the plant, else null. */
  listId: string | null;
}

interface EntryScope {
  /** Keeps the entries that bloom in this month, in [1, 12]. */
  bloomMonth?: number;
  listId?: string;
  /** Leaves out the plants of `listId`. */
  areListPlantsExcluded?: boolean;
}

export interface EntryFilter extends EntryScope {
  searchText: string;
}

const LIST_ID_QUERY = '(SELECT listId FROM listPlants WHERE entryId = entry.id AND listId = ?)';

/** Returns the number of entries in the dictionary. */
export async function getEntryCount(reader: SqlReader): Promise<number> {
  const sql = 'SELECT entryCount FROM dictionaryCounts';
  const { entryCount } = await selectRow<{ entryCount: number }>(reader, sql);
  return entryCount;
}

/** Returns one page of the matching entries, by relevance and then by scientific name. */
export function getEntryPage(
  reader: SqlReader,
  page: Page,
  filter: EntryFilter
): Promise<(EntrySummary & SearchResult)[]> {
  return searchNames(reader, page, filter.searchText, (search, searchPage) =>
    selectEntrySummaries(reader, searchPage, search, filter)
  );
}

/** Returns one page of the entries that `search` selects within `scope`. */
export async function selectEntrySummaries(
  reader: SqlReader,
  page: Page,
  search: NameSearch,
  scope: EntryScope
): Promise<EntrySummary[]> {
  // The first letters match thousands of entries, but their top matches alone fill a page.
  const topRows = search.topMatches && (await selectPage(reader, page, search.topMatches, scope));
  return topRows?.length === page.limit ? topRows : selectPage(reader, page, search, scope);
}

function selectPage(
  reader: SqlReader,
  page: Page,
  search: NameSearch,
  scope: EntryScope
): Promise<EntrySummary[]> {
  const listId = scope.listId ?? null;
  const conditions = ['TRUE'];
  const parameters = [...search.parameters];
  if (scope.areListPlantsExcluded && listId !== null) {
    conditions.push(`NOT EXISTS ${LIST_ID_QUERY}`);
    parameters.push(listId);
  }
  if (scope.bloomMonth !== undefined) {
    // Matches the whole number within the JSON text, which is faster than json_each.
    conditions.push('entry.bloomMonths GLOB ?');
    parameters.push(`*[^0-9]${scope.bloomMonth}[^0-9]*`);
  }
  const orderSql = buildSearchOrder(search, 'entry.normalizedName');
  // The page is cut first, so the subqueries run for its rows only.
  return selectPlantSummaries(
    reader,
    `WITH entryPage AS (
       SELECT * FROM (${search.sql}) AS entry WHERE ${conditions.join(' AND ')}
       ORDER BY ${orderSql} LIMIT ? OFFSET ?
     )
     SELECT id, scientificName, commonNames, family, ${LIST_ID_QUERY} AS listId,
       (SELECT filePath FROM pictures WHERE entryId = entry.id
        ORDER BY takenDay DESC, takenAt DESC LIMIT 1) AS pictureFilePath
     FROM entryPage AS entry ORDER BY ${orderSql}`,
    [...parameters, page.limit, page.offset, listId]
  );
}
