import { useMemo } from 'react';
import type { SearchResult } from '@/systems/dictionary/NameSearch';

export type SectionRow<Row> = Row & {
  /** Set on the first row of each section. */
  sectionLabel?: string;
};

/**
 * Groups consecutive search results under their labels, and near spellings under "Did you mean".
 * `getLabel` must be a module-level function.
 */
export function useSectionRows<Row extends SearchResult>(
  rows: Row[] | undefined,
  getLabel?: (row: Row) => string
): SectionRow<Row>[] | undefined {
  return useMemo(() => {
    const labels = rows?.map((row) => (row.isSuggestion ? 'Did you mean' : getLabel?.(row))) ?? [];
    return rows?.map((row, index) =>
      labels[index] === labels[index - 1] ? row : { ...row, sectionLabel: labels[index] }
    );
  }, [rows, getLabel]);
}
