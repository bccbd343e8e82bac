// TODO: implement.
import type { MenuItem } from '@/components/menus/MenuRow';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';

/** The Share action, and the menu items Export CSV, Export GPX and Print. */
export function useListExport(_list: PlantListDetails): {
  shareList(): void;
  exportItems: MenuItem[];
} {
  return { shareList: () => undefined, exportItems: [] };
}
