import type { SqlReader } from '@/systems/database/Database';
import type { ExportedPicture } from '@/systems/export/ListExport';
import { buildVantagePointTree, hasPointWithin } from '@/systems/export/VantagePointTree';
import { mapInBatches } from '@/systems/tasks/Batches';
import type { Coordinates, Picture } from '@/types/Models';
import { getCoordinates } from '@/utils/getCoordinates';

const PRIVATE_RADIUS_M = 250;

interface PictureRow extends Omit<Picture, 'id' | 'listId' | 'entryId' | 'origin'> {
  scientificName: string | null;
  takenDay: string;
  /** 1 when a private marker has this picture, or one in the same list has its plant. */
  hasPrivateMarker: number | null;
}

export interface ClassifiedPicture {
  row: PictureRow;
  /** True when the picture's location or time of day could reveal a private marker. */
  isSensitive: boolean;
}

/** Within a day, rows are ordered by their random id: an order by time would bound each time. */
function selectPictureRows(reader: SqlReader, listId: string): Promise<PictureRow[]> {
  return reader.selectRows(
    `SELECT filePath, width, height, caption, takenDay, takenAt, utcOffsetMinutes,
       lat, lon, accuracyM,
       (SELECT scientificName FROM dictionaryEntries WHERE id = picture.entryId) AS scientificName,
       id IN (SELECT pictureId FROM markers WHERE visibility = 'private')
       OR entryId IN (SELECT entryId FROM markers WHERE visibility = 'private' AND listId = ?1)
         AS hasPrivateMarker
     FROM pictures AS picture WHERE listId = ?1 ORDER BY takenDay, id`,
    [listId]
  );
}

/** Returns the list's pictures, oldest day first, and whether each is sensitive. */
export async function classifyPictures(
  reader: SqlReader,
  listId: string
): Promise<ClassifiedPicture[]> {
  const privateLocations = buildVantagePointTree(
    await reader.selectRows<Coordinates>(
      "SELECT DISTINCT lat, lon FROM markers WHERE visibility = 'private'"
    )
  );
  return mapInBatches(await selectPictureRows(reader, listId), (row) => {
    const location = getCoordinates(row);
    const isSensitive =
      row.hasPrivateMarker === 1 ||
      (location !== null && hasPointWithin(privateLocations, location, PRIVATE_RADIUS_M));
    return { row, isSensitive };
  });
}

/** Copies the fields of a picture that may leave the device. */
export function redactPicture(
  { row, isSensitive }: ClassifiedPicture,
  includeLocation: boolean
): ExportedPicture {
  const coordinates = includeLocation && !isSensitive ? getCoordinates(row) : null;
  return {
    filePath: row.filePath,
    width: row.width,
    height: row.height,
    caption: row.caption,
    scientificName: row.scientificName,
    takenDay: row.takenDay,
    time: isSensitive ? null : { takenAt: row.takenAt, utcOffsetMinutes: row.utcOffsetMinutes },
    location: coordinates && { ...coordinates, accuracyM: row.accuracyM },
  };
}
