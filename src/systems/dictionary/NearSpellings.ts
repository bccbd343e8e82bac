import type { SqlReader } from '@/systems/database/Database';
import { getPrefixEditDistance } from '@/utils/getPrefixEditDistance';

/** A shorter word is one edit away from too many unrelated words. */
const MIN_WORD_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const MAX_WORD_LENGTH = 30;
/** Bounds the work done in JavaScript, whatever the size of the dictionary. */
const MAX_CANDIDATE_COUNT = 200;

export interface NearSpelling {
  term: string;
  editCount: number;
}

/** Returns the indexed terms that have a prefix within one edit of `word`, or two if it is long. */
export async function findNearSpellings(reader: SqlReader, word: string): Promise<NearSpelling[]> {
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) {
    return [];
  }
  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const candidates = await selectCandidates(reader, word, maxEditCount);
  return candidates
    .map(({ term }) => ({ term, editCount: getPrefixEditDistance(word, term) }))
    .filter(({ editCount }) => editCount > 0 && editCount <= maxEditCount);
}

/**
 * Each edit removes at most one letter of `word` and shifts the others by at most one index, so
 * SQLite can discard most terms by counting the letters that are near their own index. Before
 * that, a cheaper test requires one of the first two letters of `word` among those of the term.
 */
function selectCandidates(reader: SqlReader, word: string, maxEditCount: number) {
  const letters = [...word];
  const initialPattern = `[${letters.slice(0, 2).join('')}]*`;
  const bigrams = letters.slice(1).map((letter, index) => letters[index] + letter);
  const letterTests = letters.map((_, index) => buildProximityTest(index, 1, maxEditCount));
  const bigramTests = bigrams.map((_, index) => buildProximityTest(index, 2, maxEditCount));
  return reader.selectRows<{ term: string }>(
    `SELECT term, ${letterTests.join(' + ')} AS letterCount FROM dictionaryEntriesTerms
     WHERE (term GLOB ? OR term GLOB '?' || ?) AND letterCount >= ?
     ORDER BY letterCount + ${bigramTests.join(' + ')} DESC LIMIT ?`,
    [
      ...letters,
      initialPattern,
      initialPattern,
      letters.length - maxEditCount,
      ...bigrams,
      MAX_CANDIDATE_COUNT,
    ]
  );
}

/** Is 1 when a parameter of `length` characters occurs in `term` within `maxShift` of `index`. */
function buildProximityTest(index: number, length: number, maxShift: number): string {
  const startIndex = Math.max(index - maxShift, 0);
  const endIndex = index + length + maxShift;
  return `(instr(substr(term, ${startIndex + 1}, ${endIndex - startIndex}), ?) > 0)`;
}
