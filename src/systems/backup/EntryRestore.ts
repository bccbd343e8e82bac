import { findMissingRows } from '@/systems/backup/MissingRows';
import type { Transaction } from '@/systems/database/Database';
import { upsertEntries } from '@/systems/dictionary/EntryMerge';
import type { DictionaryEntry } from '@/types/Models';

interface RestoredEntries {
  /** The local id for each id of the backup. */
  entryIds: Map<string, string>;
  /** The entries that were inserted, or that gained a name or a text. */
  writtenEntries: DictionaryEntry[];
}

/**
 * Merges the entries whose id the dictionary lacks, as an import does. An entry with a known id
 * stays as it is, and keeps its rows even after a rename.
 */
export async function restoreEntries(
  transaction: Transaction,
  entries: DictionaryEntry[]
): Promise<RestoredEntries> {
  const missingEntries = await findMissingRows(transaction, 'dictionaryEntries', entries);
  const { idsByName, writtenEntries } = await upsertEntries(transaction, missingEntries);
  const entryIds = new Map(
    entries.map(({ id, normalizedName }) => [id, idsByName.get(normalizedName) ?? id])
  );
  return { entryIds, writtenEntries };
}
