import type { SqlReader } from '@/systems/database/Database';
import { type Page, selectOptionalRow } from '@/systems/database/Statements';
import type { Picture, PictureFilter } from '@/types/Models';
import type { SqlParameter } from '@/types/services/SqlDriver';

/** What a grid tile shows. */
export interface PictureSummary extends Pick<Picture, 'id' | 'filePath'> {
  scientificName: string | null;
}

export interface PictureDetails extends Picture {
  listName: string;
  scientificName: string | null;
  /** The entry's first common name. */
  commonName: string | null;
}

function buildFilterCondition(filter: PictureFilter): { sql: string; parameters: SqlParameter[] } {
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
    `SELECT picture.id, picture.filePath,
       (SELECT scientificName FROM dictionaryEntries WHERE id = picture.entryId) AS scientificName
     FROM pictures AS picture WHERE ${condition.sql}
     ORDER BY takenDay DESC, takenAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [...condition.parameters, page.limit, page.offset]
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
       entry.commonNames ->> 0 AS commonName
     FROM pictures AS picture
     JOIN plantLists AS list ON list.id = picture.listId
     LEFT JOIN dictionaryEntries AS entry ON entry.id = picture.entryId
     WHERE picture.id = ?`,
    [pictureId]
  );
}
