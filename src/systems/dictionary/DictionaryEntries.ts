import type { Database, SqlReader } from '@/systems/database/Database';
import {
  type DictionaryEntryInput,
  dictionaryEntrySchema,
} from '@/systems/dictionary/DictionaryEntrySchema';
import { foldName, insertEntries, selectEntries } from '@/systems/dictionary/EntryRows';
import type { DictionaryEntry } from '@/types/Models';

/** Returns null when the entry does not exist. */
export async function getEntry(
  reader: SqlReader,
  entryId: string
): Promise<DictionaryEntry | null> {
  const [entry] = await selectEntries(reader, 'id = ?', [entryId]);
  return entry ?? null;
}

/** Returns the existing entry with this scientific name unchanged, or creates it from `input`. */
export function findOrCreateEntry(
  database: Database,
  input: DictionaryEntryInput
): Promise<DictionaryEntry> {
  return database.runTransaction(async (transaction) => {
    const fields = dictionaryEntrySchema.parse(input);
    const normalizedName = foldName(fields.scientificName);
    const [existingEntry] = await selectEntries(transaction, 'normalizedName = ?', [
      normalizedName,
    ]);
    if (existingEntry) {
      return existingEntry;
    }
    const entry: DictionaryEntry = {
      ...fields,
      id: transaction.generateId(),
      normalizedName,
      source: 'user',
      updatedAt: Date.now(),
    };
    await insertEntries(transaction, [entry]);
    return entry;
  });
}
