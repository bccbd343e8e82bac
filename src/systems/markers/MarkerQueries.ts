import type { SqlReader } from '@/systems/database/Database';
import { type Page, selectOptionalRow } from '@/systems/database/Statements';
import type { Marker } from '@/types/Models';
import type { SqlParameter } from '@/types/services/SqlDriver';

export type MarkerPosition = Pick<Marker, 'id' | 'lat' | 'lon'>;

export interface MarkerDetails extends Omit<Marker, 'isGeocodePending'> {
  scientificName: string | null;
  /** The marker's own picture, else the list's latest picture of its plant. */
  pictureFilePath: string | null;
}

/** Selects a list's markers. An omitted field does not filter. */
export interface MarkerFilter {
  listId: string;
  entryId?: string;
  markerIds?: string[];
}

const SELECT_DETAILS = `
  SELECT id, listId, kind, entryId, pictureId, title, notes, lat, lon, accuracyM, elevationM,
    placeLabel, visibility, observedAt,
    (SELECT scientificName FROM dictionaryEntries WHERE id = marker.entryId) AS scientificName,
    coalesce(
      (SELECT filePath FROM pictures WHERE id = marker.pictureId),
      (SELECT filePath FROM pictures WHERE listId = marker.listId AND entryId = marker.entryId
       ORDER BY takenDay DESC, takenAt DESC LIMIT 1)
    ) AS pictureFilePath
  FROM markers AS marker`;

/** Its parameter is a JSON array, which avoids SQLite's limit on the number of parameters. */
export const ID_LIST_CONDITION = 'id IN (SELECT value FROM json_each(?))';

/** Returns one page of the matching markers, newest first and undated ones last. */
export function getMarkerPage(
  reader: SqlReader,
  page: Page,
  filter: MarkerFilter
): Promise<MarkerDetails[]> {
  const conditions = ['listId = ?'];
  const parameters: SqlParameter[] = [filter.listId];
  if (filter.entryId !== undefined) {
    conditions.push('entryId = ?');
    parameters.push(filter.entryId);
  }
  if (filter.markerIds !== undefined) {
    conditions.push(ID_LIST_CONDITION);
    parameters.push(JSON.stringify(filter.markerIds));
  }
  return reader.selectRows(
    `${SELECT_DETAILS} WHERE ${conditions.join(' AND ')}
     ORDER BY observedAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [...parameters, page.limit, page.offset]
  );
}

/** Returns null when `markerId` is null or the marker does not exist. */
export function getMarkerDetails(
  reader: SqlReader,
  markerId: string | null
): Promise<MarkerDetails | null> {
  return selectOptionalRow(reader, `${SELECT_DETAILS} WHERE id = ?`, [markerId]);
}

/** Returns those of the markers that exist, in no particular order. */
export function getMarkersByIds(reader: SqlReader, markerIds: string[]): Promise<MarkerDetails[]> {
  return reader.selectRows(`${SELECT_DETAILS} WHERE ${ID_LIST_CONDITION}`, [
    JSON.stringify(markerIds),
  ]);
}

/** Returns the position of every marker in the list. */
export function getMarkerPositions(reader: SqlReader, listId: string): Promise<MarkerPosition[]> {
  return reader.selectRows('SELECT id, lat, lon FROM markers WHERE listId = ?', [listId]);
}

/** Returns a plant's name and its latest picture in the list, or null when `entryId` is null. */
export function getMarkerPlant(
  reader: SqlReader,
  listId: string,
  entryId: string | null
): Promise<{ scientificName: string; pictureFilePath: string | null } | null> {
  return selectOptionalRow(
    reader,
    `SELECT scientificName,
       (SELECT filePath FROM pictures WHERE listId = ? AND entryId = entry.id
        ORDER BY takenDay DESC, takenAt DESC LIMIT 1) AS pictureFilePath
     FROM dictionaryEntries AS entry WHERE id = ?`,
    [listId, entryId]
  );
}
