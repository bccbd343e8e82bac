import type { SqlReader } from '@/systems/database/Database';
import type { DictionaryEntryFields } from '@/systems/dictionary/DictionaryEntrySchema';
import { foldName } from '@/systems/dictionary/EntryRows';
import type { ImportDraft } from '@/systems/import/ImportDraft';

export interface PlantPreview {
  entry: DictionaryEntryFields;
  notes: string | null;
  markerCount: number;
  /** False when the dictionary already has the name. */
  isNew: boolean;
}

/** Describes the draft's plants for the review, in the file's order. */
export async function getPlantPreviews(
  reader: SqlReader,
  { entries, plants, markers }: ImportDraft
): Promise<PlantPreview[]> {
  const knownRows = await reader.selectRows<{ entryIndex: number }>(
    `SELECT name.key AS entryIndex FROM json_each(?) AS name
     JOIN dictionaryEntries ON normalizedName = name.value`,
    [JSON.stringify(entries.map((entry) => foldName(entry.scientificName)))]
  );
  const knownIndexes = new Set(knownRows.map((row) => row.entryIndex));
  const markerCounts = new Map<number | null, number>();
  for (const { entryIndex } of markers) {
    markerCounts.set(entryIndex, (markerCounts.get(entryIndex) ?? 0) + 1);
  }
  return plants.flatMap(({ entryIndex, notes }) => {
    const entry = entries[entryIndex];
    const markerCount = markerCounts.get(entryIndex) ?? 0;
    return entry ? [{ entry, notes, markerCount, isNew: !knownIndexes.has(entryIndex) }] : [];
  });
}
