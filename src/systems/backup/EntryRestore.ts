import type { Transaction } from '@/systems/database/Database';
import { mergeEntryFields } from '@/systems/dictionary/EntryMerge';
import { insertEntries, selectEntries, updateEntries } from '@/systems/dictionary/EntryRows';
import type { DictionaryEntry } from '@/types/Models';

interface RestoredEntries {
  /** The local id for each id of the backup. */
  entryIds: Map<string, string>;
  /** The entries that were inserted, or that gained a name or a text. */
  writtenEntries: DictionaryEntry[];
}

/**
 * Inserts the entries that the dictionary has neither by name nor, after a rename, by id. An entry
 * that was created separately on this device gains the backup's common names and fills its empty
 * fields.
 */
export async function restoreEntries(
  transaction: Transaction,
  entries: DictionaryEntry[]
): Promise<RestoredEntries> {
  const localEntries = await selectEntries(transaction, 'TRUE', []);
  const localIds = new Set(localEntries.map(({ id }) => id));
  const entriesByName = new Map(localEntries.map((entry) => [entry.normalizedName, entry]));
  const entryIds = new Map<string, string>();
  const newEntries: DictionaryEntry[] = [];
  const mergedEntries: DictionaryEntry[] = [];

  for (const entry of entries) {
    const localEntry = entriesByName.get(entry.normalizedName);
    entryIds.set(entry.id, localEntry?.id ?? entry.id);
    if (localIds.has(entry.id)) {
      continue;
    }
    if (!localEntry) {
      newEntries.push(entry);
      entriesByName.set(entry.normalizedName, entry);
      continue;
    }
    const mergedEntry = mergeEntryFields(localEntry, entry);
    if (JSON.stringify(mergedEntry) !== JSON.stringify(localEntry)) {
      mergedEntries.push({ ...mergedEntry, updatedAt: Date.now() });
    }
  }

  await insertEntries(transaction, newEntries);
  await updateEntries(transaction, mergedEntries);
  return { entryIds, writtenEntries: [...newEntries, ...mergedEntries] };
}
