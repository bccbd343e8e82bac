import type { SqlReader } from '@/systems/database/Database';
import { type Page, selectOptionalRow, selectRow } from '@/systems/database/Statements';
import type { Picture, PictureFilter } from '@/types/Models';
import type { SqlParameter } from '@/types/services/SqlDriver';

/** What a grid tile shows. */
export interface PictureSummary extends Pick<Picture, 'id' | 'filePath' | 'entryId'> {
  /** The ISO day (YYYY-MM-DD) where the picture was taken. */
  takenDay: string;
  scientificName: string | null;
}

export interface PictureDetails extends Picture {
  listName: string;
  /** Unassigned has no cover, so its pictures are `ineligible`. */
  coverStatus: 'chosen' | 'eligible' | 'ineligible';
  scientificName: string | null;
  /** The entry's first common name. */
  commonName: string | null;
}

export interface SqlFragment {
  sql: string;
  parameters: SqlParameter[];
}

/** The columns of a `PictureSummary`, from `pictures AS picture`. */
export const SUMMARY_COLUMNS = `
  picture.id, picture.filePath, picture.entryId, picture.takenDay,
  (SELECT scientificName FROM dictionaryEntries WHERE id = picture.entryId) AS scientificName`;

/** The day comes first so that a day's pictures stay together across time zones. */
export const NEWEST_FIRST_ORDER = 'picture.takenDay DESC, picture.takenAt DESC, picture.rowid DESC';

/** Builds the condition for `filter` on `pictures AS picture`. */
export function buildFilterCondition(filter: PictureFilter): SqlFragment {
  const conditions = ['TRUE'];
  const parameters: SqlParameter[] = [];
  if (filter.listId !== undefined) {
    conditions.push('picture.listId = ?');
    parameters.push(filter.listId);
  }
  if (filter.entryId !== undefined) {
    conditions.push('picture.entryId IS ?');
    parameters.push(filter.entryId);
  }
  return { sql: conditions.join(' AND '), parameters };
}

/** Returns one page of the matching pictures, newest first. */
export function getPicturePage(
  reader: SqlReader,
  page: Page,
  filter: PictureFilter
): Promise<PictureSummary[]> {
  const condition = buildFilterCondition(filter);
  return reader.selectRows(
    `SELECT ${SUMMARY_COLUMNS} FROM pictures AS picture WHERE ${condition.sql}
     ORDER BY ${NEWEST_FIRST_ORDER} LIMIT ? OFFSET ?`,
    [...condition.parameters, page.limit, page.offset]
  );
}

/** Returns the id of every matching picture, in no particular order. */
export async function getPictureIds(reader: SqlReader, filter: PictureFilter): Promise<string[]> {
  const condition = buildFilterCondition(filter);
  // One JSON value, because the driver would build an object for each of thousands of rows.
  const { idsJson } = await selectRow<{ idsJson: string }>(
    reader,
    `SELECT json_group_array(id) AS idsJson FROM pictures AS picture WHERE ${condition.sql}`,
    condition.parameters
  );
  return JSON.parse(idsJson);
}

function buildCountQuery(filter: PictureFilter): SqlFragment {
  if (typeof filter.entryId === 'string') {
    const { sql, parameters } = buildFilterCondition(filter);
    return { sql: `SELECT count(*) AS count FROM pictures AS picture WHERE ${sql}`, parameters };
  }
  const column = filter.entryId === null ? 'unlabelledPictureCount' : 'pictureCount';
  const sql = `SELECT total(${column}) AS count FROM plantLists`;
  return filter.listId === undefined
    ? { sql, parameters: [] }
    : { sql: `${sql} WHERE id = ?`, parameters: [filter.listId] };
}

/** Returns the number of matching pictures. Only those of a single plant are counted by row. */
export async function getPictureCount(reader: SqlReader, filter: PictureFilter): Promise<number> {
  const { sql, parameters } = buildCountQuery(filter);
  const { count } = await selectRow<{ count: number }>(reader, sql, parameters);
  return count;
}

/** Returns the number of all pictures, and of the plants that they show. */
export function getGalleryCounts(
  reader: SqlReader
): Promise<{ pictureCount: number; plantCount: number }> {
  return selectRow(
    reader,
    `SELECT (SELECT sum(pictureCount) FROM plantLists) AS pictureCount,
       picturedEntryCount AS plantCount
     FROM dictionaryCounts`
  );
}

/** Returns null when the picture does not exist. */
export function getPictureDetails(
  reader: SqlReader,
  pictureId: string
): Promise<PictureDetails | null> {
  return selectOptionalRow(
    reader,
    `SELECT picture.*, list.name AS listName, entry.scientificName,
       entry.commonNames ->> 0 AS commonName,
       CASE
         WHEN list.isUnassigned THEN 'ineligible'
         WHEN list.coverPictureId = picture.id THEN 'chosen'
         ELSE 'eligible'
       END AS coverStatus
     FROM pictures AS picture
     JOIN plantLists AS list ON list.id = picture.listId
     LEFT JOIN dictionaryEntries AS entry ON entry.id = picture.entryId
     WHERE picture.id = ?`,
    [pictureId]
  );
}
