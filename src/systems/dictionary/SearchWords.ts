import type { DictionaryEntry } from '@/types/Models';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const COMBINING_ACCENT = /[\u0300-\u036f]/g;
/** Includes the Hawaiian ʻokina, so that "ohia" matches "ʻōhiʻa". */
const APOSTROPHE = /['‘’ʻʼ]/g;
/** An apostrophe before a word, as in "bouton d'or", rather than before a possessive s. */
const ELISION = /['’](?!s\b)/gi;
const HYPHEN = /[-‐‑]/g;

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};
const NON_DECOMPOSING_LETTER = new RegExp(`[${Object.keys(ASCII_BY_LETTER).join('')}]`, 'g');

/** Splits `text` into lower-case words without accents. The index and queries both use it. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT, '')
    .replace(APOSTROPHE, '')
    .replace(NON_DECOMPOSING_LETTER, (letter) => ASCII_BY_LETTER[letter] ?? letter);
  return foldedText.match(WORD) ?? [];
}

/** Returns the distinct words of a query. Beside other words, "x" is a hybrid sign and is dropped. */
export function getQueryWords(searchText: string): string[] {
  const words = [...new Set(splitSearchWords(searchText))];
  return words.length > 1 ? words.filter((word) => word !== 'x') : words;
}

/**
 * Computes the `indexedWords` column: the words of the names, "|", and the words of the family.
 * "black-eyed" is indexed as "black", "eyed" and "blackeyed".
 */
export function buildIndexedWords(
  entry: Pick<DictionaryEntry, 'scientificName' | 'commonNames' | 'family'>
): string {
  const names = `${entry.scientificName} ${entry.commonNames.join(' ')}`;
  const variant = names.replace(HYPHEN, '').replace(ELISION, ' ');
  const nameWords = splitSearchWords(variant === names ? names : `${names} ${variant}`);
  return `${nameWords.join(' ')} | ${splitSearchWords(entry.family ?? '').join(' ')}`;
}
