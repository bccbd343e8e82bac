import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { formatCount } from '@/utils/formatText';

export function getPublicMarkerCount(list: PlantListDetails): number {
  return list.markerCount - list.privateMarkerCount;
}

export function formatPublicMarkerCount(list: PlantListDetails): string {
  const count = getPublicMarkerCount(list);
  return count === 0 ? 'No public markers' : formatCount(count, 'public marker');
}
