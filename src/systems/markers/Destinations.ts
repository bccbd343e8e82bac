import { format } from 'date-fns/format';
import type { SqlReader } from '@/systems/database/Database';
import { getMarkerDetails, type MarkerDetails } from '@/systems/markers/MarkerQueries';
import { getPictureDetails } from '@/systems/pictures/PictureQueries';
import { formatTakenAt } from '@/utils/formatDates';
import { getCoordinates } from '@/utils/getCoordinates';

/** What Find again leads to: a marker, or the spot where a picture was taken. */
export interface Destination
  extends Pick<
    MarkerDetails,
    'lat' | 'lon' | 'kind' | 'title' | 'scientificName' | 'notes' | 'pictureFilePath'
  > {
  dateLabel: string | null;
}

async function getMarkerDestination(
  reader: SqlReader,
  markerId: string
): Promise<Destination | null> {
  const marker = await getMarkerDetails(reader, markerId);
  if (!marker) {
    return null;
  }
  const { observedAt } = marker;
  return {
    ...marker,
    dateLabel: observedAt === null ? null : `Seen ${format(observedAt, 'MMMM d, yyyy')}`,
  };
}

async function getPictureDestination(
  reader: SqlReader,
  pictureId: string
): Promise<Destination | null> {
  const picture = await getPictureDetails(reader, pictureId);
  const coordinates = picture && getCoordinates(picture);
  if (!coordinates) {
    return null;
  }
  return {
    ...coordinates,
    kind: 'sighting',
    title: picture.scientificName ?? 'Unlabelled picture',
    scientificName: picture.scientificName,
    notes: picture.caption,
    pictureFilePath: picture.filePath,
    dateLabel: formatTakenAt(picture),
  };
}

/** Returns null when the record does not exist or has no location. */
export function getDestination(
  reader: SqlReader,
  source: { markerId: string } | { pictureId: string }
): Promise<Destination | null> {
  return 'markerId' in source
    ? getMarkerDestination(reader, source.markerId)
    : getPictureDestination(reader, source.pictureId);
}
