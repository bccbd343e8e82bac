import type { Transaction } from '@/systems/database/Database';
import type { DictionaryEntryFields } from '@/systems/dictionary/DictionaryEntrySchema';
import { deduplicateEntryFields } from '@/systems/dictionary/EntryFields';
import {
  foldName,
  insertEntries,
  selectEntries,
  updateEntries,
} from '@/systems/dictionary/EntryRows';
import type { DictionaryEntry, EntrySource } from '@/types/Models';

/** Returns `existing` with the new common names of `incoming`, and with its empty fields filled. */
export function mergeEntryFields(
  existing: DictionaryEntry,
  incoming: DictionaryEntryFields
): DictionaryEntry {
  return deduplicateEntryFields({
    ...existing,
    commonNames: existing.commonNames.concat(incoming.commonNames),
    family: existing.family ?? incoming.family,
    description: existing.description ?? incoming.description,
    habitat: existing.habitat ?? incoming.habitat,
    bloomMonths: existing.bloomMonths.length > 0 ? existing.bloomMonths : incoming.bloomMonths,
  });
}

/**
 * Inserts the entries whose `normalizedName` is new, and applies `mergeEntryFields` to the others.
 * Returns the stored id for each `normalizedName`, and the entries that were inserted or changed.
 */
export async function upsertEntries(transaction: Transaction, entries: DictionaryEntry[]) {
  const storedEntries = await selectEntries(
    transaction,
    'normalizedName IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entries.map((entry) => entry.normalizedName))]
  );
  const storedEntriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const entriesByName = new Map(storedEntries.map((entry) => [entry.normalizedName, entry]));
  for (const entry of entries) {
    const existing = entriesByName.get(entry.normalizedName);
    entriesByName.set(entry.normalizedName, existing ? mergeEntry(existing, entry) : entry);
  }

  const mergedEntries = [...entriesByName.values()];
  const writtenEntries = mergedEntries.filter((entry) => entry !== storedEntriesById.get(entry.id));
  const newEntries = writtenEntries.filter(({ id }) => !storedEntriesById.has(id));
  const changedEntries = writtenEntries.filter(({ id }) => storedEntriesById.has(id));
  await insertEntries(transaction, newEntries);
  await updateEntries(transaction, changedEntries);
  const idsByName = new Map(mergedEntries.map((entry) => [entry.normalizedName, entry.id]));
  return { idsByName, writtenEntries };
}

/** Applies `upsertEntries` to imported fields. Returns the id for each `foldName(scientificName)`. */
export async function mergeImportedEntries(
  transaction: Transaction,
  importedFields: DictionaryEntryFields[],
  source: EntrySource
): Promise<Map<string, string>> {
  const updatedAt = Date.now();
  const entries = importedFields.map((fields) => ({
    ...deduplicateEntryFields(fields),
    id: transaction.generateId(),
    normalizedName: foldName(fields.scientificName),
    source,
    updatedAt,
  }));
  const { idsByName } = await upsertEntries(transaction, entries);
  return idsByName;
}

/** Returns `existing` itself when `incoming` adds nothing. */
function mergeEntry(existing: DictionaryEntry, incoming: DictionaryEntry): DictionaryEntry {
  const merged = mergeEntryFields(existing, incoming);
  const isChanged = JSON.stringify(merged) !== JSON.stringify(existing);
  return isChanged ? { ...merged, updatedAt: Date.now() } : existing;
}
