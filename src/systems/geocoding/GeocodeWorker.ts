import { type GeocodeAttempt, geocodeNextBatch } from '@/systems/geocoding/GeocodeBatches';
import type { SystemContext } from '@/systems/SystemContext';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { logError } from '@/utils/logError';

/**
 * Labels pending markers while the device is online. A marker that was saved offline, or whose
 * lookup gave no label, gets one retry at the next reconnection or online launch.
 */
export function startGeocodeWorker(context: SystemContext): void {
  const { network } = context.services;
  const enqueueTask = createTaskQueue();
  let wasOnline = false;

  function enqueuePass(attempt: GeocodeAttempt) {
    enqueueTask(async () => {
      let hasMarkers = true;
      while (hasMarkers && network.isOnline()) {
        hasMarkers = await geocodeNextBatch(context, attempt);
      }
    }).catch((error) => logError('geocodeNextBatch', error));
  }

  function handleNetworkChange() {
    const isOnline = network.isOnline();
    if (isOnline && !wasOnline) {
      enqueuePass('retry');
    }
    wasOnline = isOnline;
  }

  context.database.subscribeToCommits((changedTableNames) => {
    if (changedTableNames.includes('markers')) {
      enqueuePass('first');
    }
  });
  network.subscribeToChanges(handleNetworkChange);
  handleNetworkChange();
}
