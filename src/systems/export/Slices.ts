import { yieldToEventLoop } from '@/systems/tasks/Tasks';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

const ITEMS_PER_SLICE = 1000;

/** `items.map(mapItem)`, letting touches and renders run between slices of a long array. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  for (const slice of splitIntoChunks(items, ITEMS_PER_SLICE)) {
    if (results.length > 0) {
      await yieldToEventLoop();
    }
    results.push(...slice.map((item) => mapItem(item)));
  }
  return results;
}
