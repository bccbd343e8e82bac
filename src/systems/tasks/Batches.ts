import {
  NULL_TASK_MONITOR,
  type TaskMonitor,
  throwIfCancelled,
  yieldToEventLoop,
} from '@/systems/tasks/Tasks';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

export const ITEMS_PER_BATCH = 1000;

/**
 * Returns a function that processes an array in batches, between which touches and renders run.
 * After each batch it reports progress towards `totalCount`, summed over all of its calls, and
 * throws if `monitor` is cancelled.
 */
export function createBatchRunner(monitor: TaskMonitor, totalCount: number) {
  let completedCount = 0;
  return async <Item>(items: readonly Item[], processBatch: (batch: Item[]) => unknown) => {
    for (const [index, batch] of splitIntoChunks(items, ITEMS_PER_BATCH).entries()) {
      if (index > 0) {
        await yieldToEventLoop();
      }
      await processBatch(batch);
      completedCount += batch.length;
      monitor.reportProgress({ completedCount, totalCount });
      throwIfCancelled(monitor);
    }
  };
}

/** `items.map(mapItem)` in batches. Pass `runInBatches` for progress and cancellation. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  runInBatches = createBatchRunner(NULL_TASK_MONITOR, items.length)
): Promise<Result[]> {
  const results: Result[] = [];
  await runInBatches(items, (batch) => results.push(...batch.map((item) => mapItem(item))));
  return results;
}
