import type { SqlReader } from '@/systems/database/Database';
import type { Page } from '@/systems/database/Statements';
import { type PlantSummary, selectPlantSummaries } from '@/systems/dictionary/PlantSummaries';
import { getQueryWords } from '@/systems/dictionary/SearchWords';
import type { SqlParameter } from '@/types/services/SqlDriver';

export interface EntryFilter {
  searchText: string;
  /** Leaves out the plants of this list. */
  excludedListId?: string;
}

/**
 * Builds a condition on `dictionaryEntries AS entry` that requires each word of `searchText` as a
 * word prefix. Words are quoted, so FTS5 operators in the text have no effect.
 */
export function buildSearchCondition(searchText: string): {
  sql: string;
  parameters: SqlParameter[];
} {
  const words = getQueryWords(searchText);
  if (words.length === 0) {
    return { sql: 'TRUE', parameters: [] };
  }
  return {
    sql: 'entry.searchId IN (SELECT rowid FROM dictionaryEntriesSearch(?))',
    parameters: [words.map((word) => `"${word}"*`).join(' ')],
  };
}

/** Returns one page of the matching entries, by scientific name. */
export function getEntryPage(
  reader: SqlReader,
  page: Page,
  filter: EntryFilter
): Promise<PlantSummary[]> {
  const search = buildSearchCondition(filter.searchText);
  return selectPlantSummaries(
    reader,
    `SELECT entry.id, entry.scientificName, entry.commonNames, entry.family,
       (SELECT filePath FROM pictures WHERE entryId = entry.id
        ORDER BY takenDay DESC, takenAt DESC LIMIT 1) AS pictureFilePath
     FROM dictionaryEntries AS entry
     WHERE ${search.sql}
       AND NOT EXISTS (SELECT 1 FROM listPlants WHERE entryId = entry.id AND listId = ?)
     ORDER BY entry.normalizedName LIMIT ? OFFSET ?`,
    [...search.parameters, filter.excludedListId ?? null, page.limit, page.offset]
  );
}
