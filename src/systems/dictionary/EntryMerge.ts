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
export function mergeEntryFields<Fields extends DictionaryEntryFields>(
  existing: Fields,
  incoming: DictionaryEntryFields
): Fields {
  return mergeFieldGroup(existing, [incoming]);
}

/**
 * Inserts the entries whose names are new, and applies `mergeEntryFields` to the others, including
 * names that repeat in `entries`. Returns the entry id for each `foldName(scientificName)`.
 */
export async function mergeImportedEntries(
  transaction: Transaction,
  entries: DictionaryEntryFields[],
  source: EntrySource
): Promise<Map<string, string>> {
  const groups = groupByNormalizedName(entries);
  const knownEntries = await getEntriesByName(transaction, [...groups.keys()]);
  const updatedAt = Date.now();
  const entryIds = new Map<string, string>();
  const newEntries: DictionaryEntry[] = [];
  const changedEntries: DictionaryEntry[] = [];

  for (const [normalizedName, { first, repeats }] of groups) {
    const fields = mergeFieldGroup(first, repeats);
    const knownEntry = knownEntries.get(normalizedName);
    const id = knownEntry?.id ?? transaction.generateId();
    entryIds.set(normalizedName, id);
    if (!knownEntry) {
      newEntries.push(Object.assign(fields, { id, normalizedName, source, updatedAt }));
      continue;
    }
    const mergedEntry = mergeEntryFields(knownEntry, fields);
    if (JSON.stringify(mergedEntry) !== JSON.stringify(knownEntry)) {
      changedEntries.push({ ...mergedEntry, updatedAt });
    }
  }

  await insertEntries(transaction, newEntries);
  await updateEntries(transaction, changedEntries);
  return entryIds;
}

/** Deduplicates once for the whole group, so the cost is linear in the length of `repeats`. */
function mergeFieldGroup<Fields extends DictionaryEntryFields>(
  first: Fields,
  repeats: DictionaryEntryFields[]
): Fields {
  const commonNames = first.commonNames.concat(repeats.flatMap((fields) => fields.commonNames));
  const merged = Object.assign({}, first, { commonNames });
  for (const fields of repeats) {
    merged.family ??= fields.family;
    merged.description ??= fields.description;
    merged.habitat ??= fields.habitat;
    if (merged.bloomMonths.length === 0) {
      merged.bloomMonths = fields.bloomMonths;
    }
  }
  return deduplicateEntryFields(merged);
}

interface FieldGroup {
  first: DictionaryEntryFields;
  repeats: DictionaryEntryFields[];
}

function groupByNormalizedName(entries: DictionaryEntryFields[]): Map<string, FieldGroup> {
  const groups = new Map<string, FieldGroup>();
  for (const fields of entries) {
    const normalizedName = foldName(fields.scientificName);
    const group = groups.get(normalizedName);
    if (group) {
      group.repeats.push(fields);
    } else {
      groups.set(normalizedName, { first: fields, repeats: [] });
    }
  }
  return groups;
}

async function getEntriesByName(transaction: Transaction, normalizedNames: string[]) {
  const entries = await selectEntries(
    transaction,
    'normalizedName IN (SELECT value FROM json_each(?))',
    [JSON.stringify(normalizedNames)]
  );
  return new Map(entries.map((entry) => [entry.normalizedName, entry]));
}
