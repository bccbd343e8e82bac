import type { Database, Transaction } from '@/systems/database/Database';
import { insertRows } from '@/systems/database/Statements';
import { upsertListPlant } from '@/systems/lists/ListPlants';
import { type MarkerInput, markerSchema } from '@/systems/markers/MarkerSchema';
import type { Marker } from '@/types/Models';

export const MARKER_COLUMNS = [
  'id',
  'listId',
  'kind',
  'entryId',
  'pictureId',
  'title',
  'notes',
  'lat',
  'lon',
  'accuracyM',
  'elevationM',
  'placeLabel',
  'isGeocodePending',
  'visibility',
  'observedAt',
] as const;

/** Inserts complete markers without adding their plants to the list. */
export function insertMarkers(transaction: Transaction, markers: Marker[]): Promise<void> {
  return insertRows(transaction, 'markers', MARKER_COLUMNS, markers);
}

/** Saves a new marker without a place label. A sighting adds its plant to the list as seen. */
export function createMarker(
  database: Database,
  listId: string,
  input: MarkerInput
): Promise<Marker> {
  return database.runTransaction(async (transaction) => {
    const marker: Marker = {
      ...markerSchema.parse(input),
      id: transaction.generateId(),
      listId,
      placeLabel: null,
      isGeocodePending: true,
    };
    await insertMarkers(transaction, [marker]);
    if (marker.kind === 'sighting' && marker.entryId !== null) {
      const firstObservedAt = marker.observedAt ?? Date.now();
      await upsertListPlant(transaction, { listId, entryId: marker.entryId, firstObservedAt });
    }
    return marker;
  });
}
