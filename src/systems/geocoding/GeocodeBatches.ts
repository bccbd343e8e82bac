import type { Database } from '@/systems/database/Database';
import type { SystemContext } from '@/systems/SystemContext';
import { yieldToEventLoop } from '@/systems/tasks/Tasks';
import type { Marker } from '@/types/Models';
import type { Services } from '@/types/Services';
import { logError } from '@/utils/logError';

/** Each commit reloads the open screens, so batches are large and lookups yield within them. */
const BATCH_SIZE = 2000;
const TIME_SLICE_MS = 8;

/** A marker that its `first` attempt leaves without a label stays pending for one `retry`. */
export type GeocodeAttempt = 'first' | 'retry';

type PendingMarker = Pick<Marker, 'id' | 'lat' | 'lon'>;
type GeocodeResult = PendingMarker & Pick<Marker, 'placeLabel'>;

async function lookUpLabels(services: Services, markers: PendingMarker[]) {
  const results: GeocodeResult[] = [];
  const errors: unknown[] = [];
  let sliceStartTime = Date.now();
  for (const marker of markers) {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
    const placeLabel = await services.reverseGeocode(marker.lat, marker.lon).catch((error) => {
      errors.push(error);
      return null;
    });
    results.push({ ...marker, placeLabel });
  }
  if (errors.length > 0) {
    logError(`reverseGeocode for ${errors.length} of ${markers.length} markers`, errors[0]);
  }
  return results;
}

/** Skips a marker that was moved during the lookup, which therefore stays pending. */
function saveResults(database: Database, results: GeocodeResult[], attempt: GeocodeAttempt) {
  const parameters = results.flatMap(({ id, lat, lon, placeLabel }) => {
    const isDeferred = placeLabel === null && attempt === 'first';
    return [id, lat, lon, placeLabel, isDeferred];
  });
  return database.runTransaction((transaction) =>
    transaction.executeStatement(
      `WITH result (id, lat, lon, placeLabel, isDeferred)
       AS (VALUES ${results.map(() => '(?, ?, ?, ?, ?)').join(', ')})
       UPDATE markers
       SET placeLabel = result.placeLabel,
           isGeocodePending = result.isDeferred,
           isGeocodeDeferred = result.isDeferred
       FROM result
       WHERE markers.id = result.id AND markers.lat = result.lat AND markers.lon = result.lon`,
      parameters
    )
  );
}

/** Labels one batch of the markers that await `attempt`. Returns false when there were none. */
export async function geocodeNextBatch(
  { database, services }: SystemContext,
  attempt: GeocodeAttempt
): Promise<boolean> {
  const markers = await database.selectRows<PendingMarker>(
    `SELECT id, lat, lon FROM markers
     WHERE isGeocodePending = 1 ${attempt === 'first' ? 'AND isGeocodeDeferred = 0' : ''} LIMIT ?`,
    [BATCH_SIZE]
  );
  if (markers.length === 0) {
    return false;
  }
  await saveResults(database, await lookUpLabels(services, markers), attempt);
  return true;
}
