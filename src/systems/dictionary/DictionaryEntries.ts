import type { Database, SqlReader } from '@/systems/database/Database';
import {
  type DictionaryEntryInput,
  dictionaryEntrySchema,
} from '@/systems/dictionary/DictionaryEntrySchema';
import { deduplicateEntryFields } from '@/systems/dictionary/EntryFields';
import {
  foldName,
  insertEntries,
  selectEntries,
  updateEntries,
} from '@/systems/dictionary/EntryRows';
import type { DictionaryEntry } from '@/types/Models';

export interface EntrySaveResult {
  /** `duplicate` means that nothing was saved, and that `entry` is the one that has the name. */
  status: 'saved' | 'duplicate';
  entry: DictionaryEntry;
}

/** Returns null when `entryId` is null or the entry does not exist. */
export async function getEntry(
  reader: SqlReader,
  entryId: string | null
): Promise<DictionaryEntry | null> {
  const [entry] = await selectEntries(reader, 'id = ?', [entryId]);
  return entry ?? null;
}

/** Rejects when the entry does not exist. */
export async function getRequiredEntry(
  reader: SqlReader,
  entryId: string
): Promise<DictionaryEntry> {
  const entry = await getEntry(reader, entryId);
  if (!entry) {
    throw new Error(`entryId must be the id of a dictionary entry, got ${entryId}`);
  }
  return entry;
}

/** Creates an entry, unless one has the same scientific name. */
export function createEntry(
  database: Database,
  input: DictionaryEntryInput
): Promise<EntrySaveResult> {
  return database.runTransaction(async (transaction) => {
    const id = transaction.generateId();
    const entry: DictionaryEntry = { id, source: 'user', ...parseEntryInput(input) };
    const duplicate = await findDuplicate(transaction, entry);
    if (duplicate) {
      return { status: 'duplicate', entry: duplicate };
    }
    await insertEntries(transaction, [entry]);
    return { status: 'saved', entry };
  });
}

/** Returns the existing entry with this scientific name unchanged, or creates it from `input`. */
export async function findOrCreateEntry(
  database: Database,
  input: DictionaryEntryInput
): Promise<DictionaryEntry> {
  const { entry } = await createEntry(database, input);
  return entry;
}

/** Replaces an entry's fields, unless another entry has the new scientific name. */
export function updateEntry(
  database: Database,
  entryId: string,
  input: DictionaryEntryInput
): Promise<EntrySaveResult> {
  return database.runTransaction(async (transaction) => {
    const entry = { ...(await getRequiredEntry(transaction, entryId)), ...parseEntryInput(input) };
    const duplicate = await findDuplicate(transaction, entry);
    if (duplicate) {
      return { status: 'duplicate', entry: duplicate };
    }
    await updateEntries(transaction, [entry]);
    return { status: 'saved', entry };
  });
}

/** Deletes an entry. Foreign keys reject it while a list, a picture or a marker uses the entry. */
export async function deleteEntry(database: Database, entryId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement('DELETE FROM dictionaryEntries WHERE id = ?', [entryId])
  );
}

function parseEntryInput(input: DictionaryEntryInput) {
  const fields = deduplicateEntryFields(dictionaryEntrySchema.parse(input));
  return { ...fields, normalizedName: foldName(fields.scientificName), updatedAt: Date.now() };
}

async function findDuplicate(reader: SqlReader, { id, normalizedName }: DictionaryEntry) {
  const entries = await selectEntries(reader, 'normalizedName = ? AND id <> ?', [
    normalizedName,
    id,
  ]);
  return entries[0];
}
