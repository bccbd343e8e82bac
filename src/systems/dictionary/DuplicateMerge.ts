import type { Database, Transaction } from '@/systems/database/Database';
import { getRequiredEntry } from '@/systems/dictionary/DictionaryEntries';
import {
  type DictionaryEntryFields,
  type DictionaryEntryInput,
  dictionaryEntrySchema,
} from '@/systems/dictionary/DictionaryEntrySchema';
import { deduplicateEntryFields } from '@/systems/dictionary/EntryFields';
import { mergeEntryFields } from '@/systems/dictionary/EntryMerge';
import { foldName, updateEntries } from '@/systems/dictionary/EntryRows';
import { insertListPlants, LIST_PLANT_COLUMNS } from '@/systems/lists/ListPlants';
import { MAX_LONG_TEXT_LENGTH } from '@/systems/validation/TextSchemas';
import type { DictionaryEntry, ListPlant } from '@/types/Models';

export class MergedTextTooLongError extends Error {
  constructor(length: number) {
    super(`Merged text length must be at most ${MAX_LONG_TEXT_LENGTH}, got ${length}`);
  }
}

interface Duplicate {
  /** The entry that was renamed. Null when `input` has never been saved. */
  entryId: string | null;
  /** The duplicate's fields, including unsaved edits. */
  input: DictionaryEntryInput;
}

/**
 * Moves the text, list plants, pictures and markers of `duplicate` to the target entry, and deletes
 * the duplicate. Throws `MergedTextTooLongError`, changing nothing, rather than truncate a text.
 */
export function mergeDuplicateEntry(
  database: Database,
  duplicate: Duplicate,
  targetId: string
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const target = await getRequiredEntry(transaction, targetId);
    const fields = dictionaryEntrySchema.parse(duplicate.input);
    await updateEntries(transaction, [combineEntries(target, fields)]);
    if (duplicate.entryId !== null) {
      await replaceEntry(transaction, duplicate.entryId, targetId);
    }
  });
}

/** Unlike an import, this keeps the text of both sides where both have some. */
function combineEntries(target: DictionaryEntry, fields: DictionaryEntryFields): DictionaryEntry {
  const hasOtherFamily =
    target.family && fields.family && foldName(target.family) !== foldName(fields.family);
  const familyNote = hasOtherFamily ? `Also placed in ${fields.family}.` : null;
  return deduplicateEntryFields({
    ...mergeEntryFields(target, fields),
    description: joinTexts([target.description, fields.description, familyNote]),
    habitat: joinTexts([target.habitat, fields.habitat]),
    bloomMonths: [...target.bloomMonths, ...fields.bloomMonths],
    updatedAt: Date.now(),
  });
}

async function replaceEntry(transaction: Transaction, entryId: string, targetId: string) {
  for (const tableName of ['pictures', 'markers', 'pendingCaptures']) {
    await transaction.executeStatement(`UPDATE ${tableName} SET entryId = ? WHERE entryId = ?`, [
      targetId,
      entryId,
    ]);
  }
  await mergeListPlants(transaction, entryId, targetId);
  await transaction.executeStatement('DELETE FROM dictionaryEntries WHERE id = ?', [entryId]);
}

/** A list plant's `entryId` is immutable, so the rows of both entries are inserted again. */
async function mergeListPlants(transaction: Transaction, entryId: string, targetId: string) {
  const plants = await transaction.selectRows<ListPlant>(
    `DELETE FROM listPlants WHERE entryId IN (?, ?) RETURNING ${LIST_PLANT_COLUMNS.join(', ')}`,
    [entryId, targetId]
  );
  const plantsByListId = new Map(
    plants.filter((plant) => plant.entryId === targetId).map((plant) => [plant.listId, plant])
  );
  for (const duplicate of plants.filter((plant) => plant.entryId === entryId)) {
    const target = plantsByListId.get(duplicate.listId);
    plantsByListId.set(
      duplicate.listId,
      target ? combineListPlants(target, duplicate) : { ...duplicate, entryId: targetId }
    );
  }
  await insertListPlants(transaction, [...plantsByListId.values()]);
}

function combineListPlants(target: ListPlant, duplicate: ListPlant): ListPlant {
  const timestamps = [target.firstObservedAt, duplicate.firstObservedAt].filter(
    (timestamp) => timestamp !== null
  );
  return {
    ...target,
    notes: joinTexts([target.notes, duplicate.notes]),
    addedAt: Math.min(target.addedAt, duplicate.addedAt),
    firstObservedAt: timestamps.length > 0 ? Math.min(...timestamps) : null,
  };
}

/** Joins the distinct texts as paragraphs. Returns null when there are none. */
function joinTexts(texts: (string | null)[]): string | null {
  const joinedText = [...new Set(texts.filter(Boolean))].join('\n\n');
  if (joinedText.length > MAX_LONG_TEXT_LENGTH) {
    throw new MergedTextTooLongError(joinedText.length);
  }
  return joinedText || null;
}
