/**
 * Returns the fewest insertions, deletions, substitutions and adjacent transpositions that turn
 * `word` into a prefix of `text` (the optimal string alignment distance).
 */
export function getPrefixEditDistance(word: string, text: string): number {
  // Element N of a row is the distance to the first N characters of text.
  let rowBeforePrevious: number[] = [];
  let previousRow = Array.from({ length: text.length + 1 }, (_, index) => index);

  for (let wordIndex = 0; wordIndex < word.length; wordIndex += 1) {
    const row = [wordIndex + 1];
    for (let textIndex = 0; textIndex < text.length; textIndex += 1) {
      const substitutionCost = word[wordIndex] === text[textIndex] ? 0 : 1;
      const isTransposed =
        word[wordIndex] === text[textIndex - 1] && word[wordIndex - 1] === text[textIndex];
      row.push(
        Math.min(
          Number(row[textIndex]) + 1,
          Number(previousRow[textIndex + 1]) + 1,
          Number(previousRow[textIndex]) + substitutionCost,
          isTransposed ? Number(rowBeforePrevious[textIndex - 1]) + 1 : Infinity
        )
      );
    }
    rowBeforePrevious = previousRow;
    previousRow = row;
  }
  return Math.min(...previousRow);
}
