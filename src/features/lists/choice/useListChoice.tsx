// TODO: implement.
import type { PlantList } from '@/types/Models';

/** Returns a function that asks for one of the user's lists. It resolves undefined when none is chosen. */
export function useListChoice(): (options: {
  title: string;
}) => Promise<Pick<PlantList, 'id' | 'name'> | undefined> {
  return async () => undefined;
}
