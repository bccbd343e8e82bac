import type { SqlReader } from '@/systems/database/Database';
import type { Page } from '@/systems/database/Statements';
import {
  buildFilterCondition,
  getPictureCount,
  type PictureSummary,
} from '@/systems/pictures/PictureQueries';
import {
  getSequencePage,
  isOrderedByPlant,
  type PictureSequence,
} from '@/systems/pictures/PictureSequences';
import type { PictureFilter } from '@/types/Models';

export interface PictureSection {
  /** The field whose value the pictures of the section share. */
  field: 'takenDay' | 'entryId';
  /** Includes the pictures on other pages. */
  pictureCount: number;
}

export interface SectionedPicture extends PictureSummary {
  section: PictureSection;
}

/** Counts the pictures that match `filter` for each of the `values` of `field`. */
async function countPicturesByValue(
  reader: SqlReader,
  filter: PictureFilter,
  field: PictureSection['field'],
  values: (string | null)[]
): Promise<Map<string | null, number>> {
  const condition = buildFilterCondition(filter);
  const rows = await reader.selectRows<{ value: string | null; pictureCount: number }>(
    `SELECT ${field} AS value, count(*) AS pictureCount FROM pictures AS picture
     WHERE ${condition.sql} AND ${field} IN (SELECT value FROM json_each(?)) GROUP BY ${field}`,
    [...condition.parameters, JSON.stringify(values)]
  );
  const counts = new Map(rows.map((row) => [row.value, row.pictureCount]));
  if (values.includes(null)) {
    counts.set(null, await getPictureCount(reader, { ...filter, entryId: null }));
  }
  return counts;
}

/** Returns one page of `sequence`, each picture with its section: a day or a plant. */
export async function getSectionedPicturePage(
  reader: SqlReader,
  page: Page,
  sequence: PictureSequence
): Promise<SectionedPicture[]> {
  const pictures = await getSequencePage(reader, page, sequence);
  const field = isOrderedByPlant(sequence) ? 'entryId' : 'takenDay';
  const values = pictures.map((picture) => picture[field]);
  const counts = await countPicturesByValue(reader, sequence.filter, field, values);
  return pictures.map((picture) => ({
    ...picture,
    section: { field, pictureCount: counts.get(picture[field]) ?? 0 },
  }));
}
