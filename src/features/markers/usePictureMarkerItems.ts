// TODO: implement.
import type { MenuItem } from '@/components/menus/MenuRow';
import type { Picture } from '@/types/Models';

/** "Add marker here" and "Find again". A picture without a location has neither. */
export function usePictureMarkerItems(_picture: Picture): MenuItem[] {
  return [];
}
