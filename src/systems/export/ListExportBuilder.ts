import type { SqlReader } from '@/systems/database/Database';
import { selectRow } from '@/systems/database/Statements';
import type { DictionaryEntryFields } from '@/systems/dictionary/DictionaryEntrySchema';
import type { ExportedMarker, ListExport, PictureScope } from '@/systems/export/ListExport';
import { classifyPictures, redactPicture } from '@/systems/export/PicturePrivacy';
import { mapInBatches } from '@/systems/tasks/Batches';

type ListRow = Pick<ListExport, 'name' | 'place' | 'description' | 'coverFilePath'>;

interface EntryRow extends Omit<DictionaryEntryFields, 'commonNames' | 'bloomMonths'> {
  commonNamesJson: string;
  bloomMonthsJson: string;
  isListed: number;
  isSeen: number;
  notes: string | null;
}

/** Reads what may leave the device. Every privacy rule of docs/sharing.md is applied here. */
export async function buildListExport(
  reader: SqlReader,
  listId: string,
  pictureScope: PictureScope
): Promise<ListExport> {
  const pictures = pictureScope === 'none' ? [] : await classifyPictures(reader, listId);
  const linkableFilePaths = new Set<string | null>(
    pictures.filter(({ isSensitive }) => !isSensitive).map(({ row }) => row.filePath)
  );
  const usedEntries = await mapInBatches(await selectEntryRows(reader, listId), (row) => ({
    row,
    entry: convertEntryRow(row),
  }));
  return {
    ...(await selectListRow(reader, listId)),
    entries: usedEntries.map(({ entry }) => entry),
    plants: usedEntries
      .filter(({ row }) => row.isListed === 1)
      .map(({ row, entry }) => ({ entry, notes: row.notes, isSeen: row.isSeen === 1 })),
    markers: await mapInBatches(await selectPublicMarkers(reader, listId), (marker) =>
      linkableFilePaths.has(marker.pictureFilePath) ? marker : { ...marker, pictureFilePath: null }
    ),
    pictures: await mapInBatches(pictures, (picture) =>
      redactPicture(picture, pictureScope === 'withLocations')
    ),
  };
}

function selectListRow(reader: SqlReader, listId: string): Promise<ListRow> {
  return selectRow(
    reader,
    `SELECT name, place, description,
       (SELECT filePath FROM pictures WHERE id = list.coverPictureId) AS coverFilePath
     FROM plantLists AS list WHERE id = ?`,
    [listId]
  );
}

/** An entry that only a private marker uses is left out. */
function selectEntryRows(reader: SqlReader, listId: string): Promise<EntryRow[]> {
  return reader.selectRows(
    `SELECT entry.scientificName, entry.family, entry.description, entry.habitat,
       entry.commonNames AS commonNamesJson, entry.bloomMonths AS bloomMonthsJson,
       plant.id IS NOT NULL AS isListed, plant.firstObservedAt IS NOT NULL AS isSeen, plant.notes
     FROM dictionaryEntries AS entry
     LEFT JOIN listPlants AS plant ON plant.entryId = entry.id AND plant.listId = ?1
     WHERE entry.id IN (
       SELECT entryId FROM listPlants WHERE listId = ?1
       UNION ALL SELECT entryId FROM pictures WHERE listId = ?1
       UNION ALL SELECT entryId FROM markers WHERE listId = ?1 AND visibility = 'public'
     )
     ORDER BY entry.normalizedName`,
    [listId]
  );
}

function convertEntryRow(row: EntryRow): DictionaryEntryFields {
  return {
    scientificName: row.scientificName,
    commonNames: JSON.parse(row.commonNamesJson),
    family: row.family,
    description: row.description,
    habitat: row.habitat,
    bloomMonths: JSON.parse(row.bloomMonthsJson),
  };
}

function selectPublicMarkers(reader: SqlReader, listId: string): Promise<ExportedMarker[]> {
  return reader.selectRows(
    `SELECT kind, title, notes, lat, lon, accuracyM, elevationM, placeLabel, observedAt,
       (SELECT scientificName FROM dictionaryEntries WHERE id = marker.entryId) AS scientificName,
       (SELECT filePath FROM pictures WHERE id = marker.pictureId) AS pictureFilePath
     FROM markers AS marker WHERE listId = ? AND visibility = 'public'
     ORDER BY observedAt NULLS LAST, title`,
    [listId]
  );
}
