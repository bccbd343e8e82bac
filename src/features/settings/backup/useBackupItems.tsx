// TODO: implement.
import type { MenuItem } from '@/components/menus/MenuRow';

/** The Settings rows "Back up everything" and "Restore from a backup". */
export function useBackupItems(): MenuItem[] {
  return [];
}
