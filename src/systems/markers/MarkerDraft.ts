import type { SqlReader } from '@/systems/database/Database';
import { getEntry } from '@/systems/dictionary/DictionaryEntries';
import {
  buildLocationValues,
  getDefaultVisibility,
  type MarkerFormValues,
} from '@/systems/markers/MarkerFormSchema';
import { getMarkerDetails, type MarkerDetails } from '@/systems/markers/MarkerQueries';
import { getPictureDetails } from '@/systems/pictures/PictureQueries';
import { getCoordinates } from '@/utils/getCoordinates';

interface DraftSource {
  markerId?: string;
  entryId?: string;
  pictureId?: string;
}

function buildSavedDraft(marker: MarkerDetails): MarkerFormValues {
  const { kind, title, entryId, pictureId, visibility, observedAt } = marker;
  const fields = { kind, title, entryId, pictureId, visibility, observedAt };
  return { ...fields, ...buildLocationValues(marker), notes: marker.notes ?? '' };
}

async function buildNewDraft(reader: SqlReader, source: DraftSource): Promise<MarkerFormValues> {
  const picture = source.pictureId ? await getPictureDetails(reader, source.pictureId) : null;
  const entryId = picture?.entryId ?? source.entryId;
  const entry = entryId ? await getEntry(reader, entryId) : null;
  const coordinates = picture && getCoordinates(picture);
  return {
    ...buildLocationValues(
      coordinates && { ...coordinates, accuracyM: picture.accuracyM, elevationM: null }
    ),
    kind: 'sighting',
    title: entry?.scientificName ?? '',
    entryId: entry?.id ?? null,
    pictureId: picture?.id ?? null,
    notes: '',
    visibility: getDefaultVisibility('sighting'),
    observedAt: picture?.takenAt ?? Date.now(),
  };
}

/**
 * Returns the Marker Editor's initial values: those of `markerId`, or else a new sighting of the
 * plant or at the picture. Returns null when `markerId` does not exist.
 */
export async function getMarkerDraft(
  reader: SqlReader,
  source: DraftSource
): Promise<MarkerFormValues | null> {
  if (source.markerId === undefined) {
    return buildNewDraft(reader, source);
  }
  const marker = await getMarkerDetails(reader, source.markerId);
  return marker && buildSavedDraft(marker);
}
