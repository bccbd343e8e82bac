import type { Database, Transaction } from '@/systems/database/Database';
import { insertRows, selectRow } from '@/systems/database/Statements';
import { upsertListPlant } from '@/systems/lists/ListPlants';
import { ID_LIST_CONDITION } from '@/systems/markers/MarkerQueries';
import { type MarkerInput, markerSchema } from '@/systems/markers/MarkerSchema';
import type { Marker, MarkerVisibility } from '@/types/Models';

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

async function recordSighting(
  transaction: Transaction,
  { kind, listId, entryId, observedAt }: Pick<Marker, 'kind' | 'listId' | 'entryId' | 'observedAt'>
): Promise<void> {
  if (kind === 'sighting' && entryId !== null) {
    const firstObservedAt = observedAt ?? Date.now();
    await upsertListPlant(transaction, { listId, entryId, firstObservedAt });
  }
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
    await recordSighting(transaction, marker);
    return marker;
  });
}

/** Saves the editable fields. A marker that moves loses its place label until the next lookup. */
export function updateMarker(
  database: Database,
  markerId: string,
  input: MarkerInput
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const fields = markerSchema.parse(input);
    const columnNames = markerSchema.keyof().options;
    await transaction.executeStatement(
      `UPDATE markers SET placeLabel = NULL, isGeocodePending = 1, isGeocodeDeferred = 0
       WHERE id = ? AND (lat <> ? OR lon <> ?)`,
      [markerId, fields.lat, fields.lon]
    );
    const { listId } = await selectRow<Pick<Marker, 'listId'>>(
      transaction,
      `UPDATE markers SET ${columnNames.map((name) => `${name} = ?`).join(', ')}
       WHERE id = ? RETURNING listId`,
      [...columnNames.map((name) => fields[name]), markerId]
    );
    await recordSighting(transaction, { ...fields, listId });
  });
}

/** Sets the visibility of all the markers in one transaction. */
export async function setMarkersVisibility(
  database: Database,
  markerIds: string[],
  visibility: MarkerVisibility
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement(`UPDATE markers SET visibility = ? WHERE ${ID_LIST_CONDITION}`, [
      visibility,
      JSON.stringify(markerIds),
    ])
  );
}

/** Deletes the markers. Their plants and pictures stay. */
export async function deleteMarkers(database: Database, markerIds: string[]): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.executeStatement(`DELETE FROM markers WHERE ${ID_LIST_CONDITION}`, [
      JSON.stringify(markerIds),
    ])
  );
}
