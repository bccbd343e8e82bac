import type { SqlReader, Transaction } from '@/systems/database/Database';
import { insertRows } from '@/systems/database/Statements';
import type { DictionaryEntry } from '@/types/Models';
import type { SqlParameter } from '@/types/services/SqlDriver';
import { collapseWhitespace } from '@/utils/formatText';

const ENTRY_COLUMNS = [
  'id',
  'scientificName',
  'normalizedName',
  'commonNames',
  'family',
  'description',
  'habitat',
  'bloomMonths',
  'source',
  'updatedAt',
] as const;

/** The array fields are stored as JSON. */
interface EntryRow extends Omit<DictionaryEntry, 'commonNames' | 'bloomMonths'> {
  commonNames: string;
  bloomMonths: string;
}

/**
 * Computes `normalizedName`. The decomposed form sorts an accented letter with its base letter,
 * so the value is also the sort key.
 */
export function foldName(name: string): string {
  return collapseWhitespace(name.normalize('NFKD').toLowerCase());
}

/** Returns the entries that satisfy `conditionSql`, a literal with `?` placeholders. */
export async function selectEntries(
  reader: SqlReader,
  conditionSql: string,
  parameters: SqlParameter[]
): Promise<DictionaryEntry[]> {
  const rows = await reader.selectRows<EntryRow>(
    `SELECT ${ENTRY_COLUMNS.join(', ')} FROM dictionaryEntries WHERE ${conditionSql}`,
    parameters
  );
  return rows.map((row) => ({
    ...row,
    commonNames: JSON.parse(row.commonNames),
    bloomMonths: JSON.parse(row.bloomMonths),
  }));
}

/** Inserts complete entries. Rejects when a `normalizedName` is taken. */
export function insertEntries(transaction: Transaction, entries: DictionaryEntry[]): Promise<void> {
  const rows: EntryRow[] = entries.map((entry) => ({
    ...entry,
    commonNames: JSON.stringify(entry.commonNames),
    bloomMonths: JSON.stringify(entry.bloomMonths),
  }));
  return insertRows(transaction, 'dictionaryEntries', ENTRY_COLUMNS, rows);
}
