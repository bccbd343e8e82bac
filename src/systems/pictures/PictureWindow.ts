import type { SqlReader } from '@/systems/database/Database';
import {
  getPictureCount,
  getPictureDetails,
  type PictureDetails,
  type PictureSummary,
} from '@/systems/pictures/PictureQueries';
import {
  getSequenceIndex,
  getSequencePage,
  type PictureSequence,
} from '@/systems/pictures/PictureSequences';

/** The window moves by whole blocks, so most swipes leave its pictures unchanged. */
const BLOCK_SIZE = 30;

export interface PictureCursor {
  pictureId: string;
  /** The last known index of `pictureId`. It applies once that picture has left the sequence. */
  fallbackIndex: number;
}

export interface IndexedPicture extends PictureSummary {
  /** Zero-based, in the whole sequence. */
  index: number;
}

/** One picture of a sequence, with the pictures around it. */
export interface PictureWindow {
  picture: PictureDetails;
  index: number;
  totalCount: number;
  /** The block that contains `picture`, and the blocks before and after it. */
  pictures: IndexedPicture[];
  /** The index of the first of `pictures`. */
  offset: number;
}

/** Returns the window at `cursor`, or null when `sequence` is empty. */
export async function getPictureWindow(
  reader: SqlReader,
  sequence: PictureSequence,
  cursor: PictureCursor
): Promise<PictureWindow | null> {
  const totalCount = await getPictureCount(reader, sequence.filter);
  const index =
    (await getSequenceIndex(reader, sequence, cursor.pictureId)) ??
    Math.min(cursor.fallbackIndex, totalCount - 1);
  const offset = Math.max(0, Math.floor(index / BLOCK_SIZE) - 1) * BLOCK_SIZE;
  const rows = await getSequencePage(reader, { offset, limit: 3 * BLOCK_SIZE }, sequence);
  const pictures = rows.map((row, rowIndex) => ({ ...row, index: offset + rowIndex }));

  const summary = pictures[index - offset];
  const picture = summary && (await getPictureDetails(reader, summary.id));
  return picture ? { picture, index, totalCount, pictures, offset } : null;
}
