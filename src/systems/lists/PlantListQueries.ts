import type { SqlReader } from '@/systems/database/Database';
import { type Page, selectOptionalRow, selectRow } from '@/systems/database/Statements';
import type { PlantList } from '@/types/Models';

export interface PlantListSummary extends Pick<PlantList, 'id' | 'name' | 'place'> {
  plantCount: number;
  pictureCount: number;
  /** The chosen cover, else the latest picture. */
  coverFilePath: string | null;
}

export interface PlantListDetails extends PlantListSummary {
  description: string | null;
  seenPlantCount: number;
  unlabelledPictureCount: number;
  markerCount: number;
  privateMarkerCount: number;
  /** ISO days (YYYY-MM-DD). Null while the list has no pictures. */
  firstPictureDay: string | null;
  lastPictureDay: string | null;
}

export interface LibraryCounts {
  /** Excludes Unassigned. */
  listCount: number;
  /** Includes the pictures in Unassigned. */
  pictureCount: number;
}

const SUMMARY_COLUMNS = `
  list.id, list.name, list.place, list.plantCount, list.pictureCount,
  coalesce(
    (SELECT filePath FROM pictures WHERE id = list.coverPictureId),
    (SELECT filePath FROM pictures WHERE listId = list.id
     ORDER BY takenDay DESC, takenAt DESC LIMIT 1)
  ) AS coverFilePath`;

/** Returns one page of the user's lists, newest first, without Unassigned. */
export function getPlantListPage(reader: SqlReader, page: Page): Promise<PlantListSummary[]> {
  return reader.selectRows(
    `SELECT ${SUMMARY_COLUMNS} FROM plantLists AS list WHERE NOT isUnassigned
     ORDER BY createdAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [page.limit, page.offset]
  );
}

/** Returns null when `listId` is null or the list does not exist. */
export function getPlantListDetails(
  reader: SqlReader,
  listId: string | null
): Promise<PlantListDetails | null> {
  return selectOptionalRow(
    reader,
    `SELECT ${SUMMARY_COLUMNS}, description, seenPlantCount, unlabelledPictureCount,
       markerCount, privateMarkerCount,
       (SELECT min(takenDay) FROM pictures WHERE listId = list.id) AS firstPictureDay,
       (SELECT max(takenDay) FROM pictures WHERE listId = list.id) AS lastPictureDay
     FROM plantLists AS list WHERE id = ?`,
    [listId]
  );
}

/** Returns the one list that collects pictures taken outside any other. */
export function getUnassignedList(reader: SqlReader): Promise<PlantListSummary> {
  return selectRow(
    reader,
    `SELECT ${SUMMARY_COLUMNS} FROM plantLists AS list WHERE isUnassigned = 1`
  );
}

/** Returns the id of Unassigned, which differs between installations. */
export async function getUnassignedListId(reader: SqlReader): Promise<string> {
  const list = await getUnassignedList(reader);
  return list.id;
}

/** Returns the picture count of Unassigned and its latest `thumbnailCount` pictures. */
export async function getUnassignedPreview(reader: SqlReader, thumbnailCount: number) {
  const { id, pictureCount } = await getUnassignedList(reader);
  const pictures = await reader.selectRows<{ filePath: string }>(
    'SELECT filePath FROM pictures WHERE listId = ? ORDER BY takenDay DESC, takenAt DESC LIMIT ?',
    [id, thumbnailCount]
  );
  return { pictureCount, filePaths: pictures.map((picture) => picture.filePath) };
}

/** Returns the totals over all lists. */
export function getLibraryCounts(reader: SqlReader): Promise<LibraryCounts> {
  return selectRow(
    reader,
    'SELECT sum(NOT isUnassigned) AS listCount, sum(pictureCount) AS pictureCount FROM plantLists'
  );
}
