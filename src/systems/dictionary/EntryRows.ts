import type { SqlReader, Transaction } from '@/systems/database/Database';
import { insertRows } from '@/systems/database/Statements';
import { sanitizeName } from '@/systems/dictionary/DictionaryEntrySchema';
import { buildIndexedWords } from '@/systems/dictionary/SearchWords';
import type { DictionaryEntry } from '@/types/Models';
import type { SqlParameter } from '@/types/services/SqlDriver';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

const ROWS_PER_UPDATE = 500;

const MUTABLE_COLUMNS = [
  'scientificName',
  'normalizedName',
  'commonNames',
  'family',
  'description',
  'habitat',
  'bloomMonths',
  'updatedAt',
] as const;
const ENTRY_COLUMNS = ['id', 'source', ...MUTABLE_COLUMNS] as const;
const STORED_COLUMNS = [...ENTRY_COLUMNS, 'indexedWords'] as const;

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
  return sanitizeName(name.normalize('NFKD').toLowerCase().replace(/×/g, ' × '));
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
  return insertRows(transaction, 'dictionaryEntries', STORED_COLUMNS, entries.map(serializeEntry));
}

/** Overwrites the entries with the same `id`. Rejects when a `normalizedName` is taken. */
export async function updateEntries(
  transaction: Transaction,
  entries: DictionaryEntry[]
): Promise<void> {
  const rowPlaceholder = `(${STORED_COLUMNS.map(() => '?').join(', ')})`;
  const assignments = [...MUTABLE_COLUMNS, 'indexedWords'].map((name) => `${name} = edit.${name}`);
  for (const rows of splitIntoChunks(entries.map(serializeEntry), ROWS_PER_UPDATE)) {
    await transaction.executeStatement(
      `WITH edit (${STORED_COLUMNS.join(', ')})
         AS (VALUES ${rows.map(() => rowPlaceholder).join(', ')})
       UPDATE dictionaryEntries SET ${assignments.join(', ')}
       FROM edit WHERE dictionaryEntries.id = edit.id`,
      rows.flatMap((row) => STORED_COLUMNS.map((columnName) => row[columnName]))
    );
  }
}

function serializeEntry(entry: DictionaryEntry): EntryRow & { indexedWords: string } {
  return {
    indexedWords: buildIndexedWords(entry),
    ...entry,
    commonNames: JSON.stringify(entry.commonNames),
    bloomMonths: JSON.stringify(entry.bloomMonths),
  };
}
