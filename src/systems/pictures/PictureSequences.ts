import type { SqlReader } from '@/systems/database/Database';
import { type Page, selectOptionalRow, selectRow } from '@/systems/database/Statements';
import {
  buildFilterCondition,
  getPictureCount,
  getPicturePage,
  NEWEST_FIRST_ORDER,
  type PictureSummary,
  type SqlFragment,
  SUMMARY_COLUMNS,
} from '@/systems/pictures/PictureQueries';
import type { Picture, PictureFilter, SortOrder } from '@/types/Models';

/** The pictures of one screen, in the order in which it shows them. */
export interface PictureSequence {
  filter: PictureFilter;
  /** Unassigned supports only `date`, because it has no list plants to order by. */
  sortOrder: SortOrder;
}

/** Within one plant, or among unlabelled pictures, name order is the same as date order. */
export function isOrderedByPlant({ filter, sortOrder }: PictureSequence): boolean {
  return sortOrder === 'name' && filter.entryId === undefined;
}

/** Selects the plants that have pictures. Both sources have a partial index in name order. */
function buildPicturedPlantQuery({ listId }: PictureFilter): SqlFragment {
  if (listId === undefined) {
    return {
      sql: `SELECT rowid AS plantRowId, id AS entryId, normalizedName AS sortName, pictureCount
            FROM dictionaryEntries WHERE pictureCount > 0`,
      parameters: [],
    };
  }
  return {
    sql: `SELECT rowid AS plantRowId, entryId, sortName, pictureCount
          FROM listPlants WHERE listId = ? AND pictureCount > 0`,
    parameters: [listId],
  };
}

function getLabelledPicturePage(
  reader: SqlReader,
  page: Page,
  filter: PictureFilter
): Promise<PictureSummary[]> {
  const plants = buildPicturedPlantQuery(filter);
  const condition = buildFilterCondition(filter);
  // CROSS JOIN fixes the loop order and plantRowId makes it unique, so SQLite sorts nothing.
  return reader.selectRows(
    `SELECT ${SUMMARY_COLUMNS} FROM (${plants.sql}) AS plant
     CROSS JOIN pictures AS picture ON picture.entryId = plant.entryId
     WHERE ${condition.sql}
     ORDER BY plant.sortName, plant.plantRowId, ${NEWEST_FIRST_ORDER} LIMIT ? OFFSET ?`,
    [...plants.parameters, ...condition.parameters, page.limit, page.offset]
  );
}

async function getLabelledPictureCount(reader: SqlReader, filter: PictureFilter): Promise<number> {
  const totalCount = await getPictureCount(reader, filter);
  return totalCount - (await getPictureCount(reader, { ...filter, entryId: null }));
}

/** Returns one page of `sequence`. In name order, unlabelled pictures come last. */
export async function getSequencePage(
  reader: SqlReader,
  page: Page,
  sequence: PictureSequence
): Promise<PictureSummary[]> {
  const { filter } = sequence;
  if (!isOrderedByPlant(sequence)) {
    return getPicturePage(reader, page, filter);
  }
  const labelledPictures = await getLabelledPicturePage(reader, page, filter);
  if (labelledPictures.length === page.limit) {
    return labelledPictures;
  }
  const remainingPage = {
    limit: page.limit - labelledPictures.length,
    offset: Math.max(0, page.offset - (await getLabelledPictureCount(reader, filter))),
  };
  const unlabelledPictures = await getPicturePage(reader, remainingPage, {
    ...filter,
    entryId: null,
  });
  return [...labelledPictures, ...unlabelledPictures];
}

async function countNewerPictures(reader: SqlReader, filter: PictureFilter, pictureId: string) {
  const condition = buildFilterCondition(filter);
  const { pictureCount } = await selectRow<{ pictureCount: number }>(
    reader,
    `SELECT count(*) AS pictureCount FROM pictures AS picture
     WHERE ${condition.sql} AND (takenDay, takenAt, rowid) >
       (SELECT takenDay, takenAt, rowid FROM pictures WHERE id = ?)`,
    [...condition.parameters, pictureId]
  );
  return pictureCount;
}

async function countPicturesBeforePlant(
  reader: SqlReader,
  filter: PictureFilter,
  entryId: string | null
) {
  if (entryId === null) {
    return getLabelledPictureCount(reader, filter);
  }
  const plants = buildPicturedPlantQuery(filter);
  const { pictureCount } = await selectRow<{ pictureCount: number }>(
    reader,
    `SELECT total(pictureCount) AS pictureCount FROM (${plants.sql})
     WHERE sortName < (SELECT normalizedName FROM dictionaryEntries WHERE id = ?)`,
    [...plants.parameters, entryId]
  );
  return pictureCount;
}

/** Returns the zero-based index of a picture in `sequence`, or null when it is not part of it. */
export async function getSequenceIndex(
  reader: SqlReader,
  sequence: PictureSequence,
  pictureId: string
): Promise<number | null> {
  const { filter } = sequence;
  const condition = buildFilterCondition(filter);
  const picture = await selectOptionalRow<Pick<Picture, 'entryId'>>(
    reader,
    `SELECT entryId FROM pictures AS picture WHERE id = ? AND ${condition.sql}`,
    [pictureId, ...condition.parameters]
  );
  if (!picture) {
    return null;
  }
  if (!isOrderedByPlant(sequence)) {
    return countNewerPictures(reader, filter, pictureId);
  }
  const { entryId } = picture;
  const plantOffset = await countPicturesBeforePlant(reader, filter, entryId);
  return plantOffset + (await countNewerPictures(reader, { ...filter, entryId }, pictureId));
}
