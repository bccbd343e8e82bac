import type { SqlReader } from '@/systems/database/Database';
import type { Page } from '@/systems/database/Statements';
import { foldName } from '@/systems/dictionary/EntryRows';
import { findNearSpellings } from '@/systems/dictionary/NearSpellings';
import { getQueryWords } from '@/systems/dictionary/SearchWords';
import type { SqlParameter } from '@/types/services/SqlDriver';

const SUGGESTION_PAGE: Page = { limit: 6, offset: 0 };
/** Each word costs one scan of the index's terms. */
const MAX_SUGGESTION_WORD_COUNT = 5;

const INDEX_MATCHES = `(SELECT rowid AS searchId FROM dictionaryEntriesSearch(?))
  CROSS JOIN dictionaryEntries USING (searchId)`;
const IS_INDEX_MATCH = '(searchId IN (SELECT rowid FROM dictionaryEntriesSearch(?)))';

/** A statement that selects rows of `dictionaryEntries`. */
export interface NameSearch {
  sql: string;
  parameters: SqlParameter[];
  /** True when the rows have a `relevance` column, which makes SQLite read and sort them all. */
  isRanked: boolean;
  /** Selects exactly the rows of the highest relevance, through the index on `normalizedName`. */
  topMatches?: NameSearch;
}

export interface SearchResult {
  /** True for a near spelling, which is returned only when nothing matches. */
  isSuggestion: boolean;
}

/**
 * Returns one page of the rows that match `searchText`, or else of those with near spellings.
 * `selectPage` restricts a search to the caller's scope, such as one list.
 */
export async function searchNames<Row>(
  reader: SqlReader,
  page: Page,
  searchText: string,
  selectPage: (search: NameSearch, page: Page) => Promise<Row[]>
): Promise<(Row & SearchResult)[]> {
  const words = getQueryWords(searchText);
  const search = words.length > 0 ? buildPrefixSearch(words) : buildSymbolSearch(searchText);
  const matches = await selectPage(search, page);
  const canSuggest = words.length > 0 && words.length <= MAX_SUGGESTION_WORD_COUNT;
  if (matches.length > 0 || page.offset > 0 || !canSuggest) {
    return matches.map((row) => ({ ...row, isSuggestion: false }));
  }
  const suggestions = await selectPage(await buildSpellingSearch(reader, words), SUGGESTION_PAGE);
  return suggestions.map((row) => ({ ...row, isSuggestion: true }));
}

/** Puts the most relevant rows of `entry`, the alias of `search`, before the order of `orderSql`. */
export function buildSearchOrder(search: NameSearch, orderSql: string): string {
  return search.isRanked ? `entry.relevance DESC, ${orderSql}` : orderSql;
}

/** Requires each word as a prefix. The first word ranks a genus over a name over a family. */
function buildPrefixSearch(words: string[]): NameSearch {
  const genusPattern = `${words[0]}*`;
  const namePattern = `* ${words[0]}*|*`;
  const genusSearch = {
    sql: 'SELECT * FROM dictionaryEntries WHERE normalizedName GLOB ?',
    parameters: [genusPattern],
    isRanked: false,
  };
  return {
    sql: `SELECT *, iif(normalizedName GLOB ?, 2, (' ' || indexedWords) GLOB ?) AS relevance
          FROM ${INDEX_MATCHES}`,
    parameters: [genusPattern, namePattern, words.map(formatPrefixQuery).join(' AND ')],
    isRanked: true,
    topMatches: words.length === 1 ? genusSearch : undefined,
  };
}

/** Looks for text without words, such as "×" or "%", literally. Blank text selects every entry. */
function buildSymbolSearch(searchText: string): NameSearch {
  const symbols = foldName(searchText);
  if (symbols === '') {
    return { sql: 'SELECT * FROM dictionaryEntries', parameters: [], isRanked: false };
  }
  return {
    sql: `SELECT *, 0 AS relevance FROM dictionaryEntries
          WHERE instr(normalizedName, ?) OR instr(family, ?)
            OR EXISTS (SELECT 1 FROM json_each(commonNames) WHERE instr(value, ?))`,
    parameters: [symbols, symbols, symbols],
    isRanked: true,
  };
}

/** Requires each word as a prefix or as a near spelling. Fewer edits rank higher. */
async function buildSpellingSearch(reader: SqlReader, words: string[]): Promise<NameSearch> {
  const rankingQueries: string[] = [];
  const requiredQueries: string[] = [];
  for (const word of words) {
    const spellings = await findNearSpellings(reader, word);
    const singleEditSpellings = spellings.filter((spelling) => spelling.editCount === 1);
    rankingQueries.push(formatPrefixQuery(word), formatSpellingQuery(word, singleEditSpellings));
    requiredQueries.push(formatSpellingQuery(word, spellings));
  }
  return {
    sql: `SELECT *, ${rankingQueries.map(() => IS_INDEX_MATCH).join(' + ')} AS relevance
          FROM ${INDEX_MATCHES}`,
    parameters: [...rankingQueries, requiredQueries.join(' AND ')],
    isRanked: true,
  };
}

/** `word` has only letters and digits, and the quotes keep it from being an FTS5 operator. */
function formatPrefixQuery(word: string): string {
  return `"${word}"*`;
}

function formatSpellingQuery(word: string, spellings: { term: string }[]): string {
  const alternatives = [formatPrefixQuery(word), ...spellings.map(({ term }) => `"${term}"`)];
  return `(${alternatives.join(' OR ')})`;
}
