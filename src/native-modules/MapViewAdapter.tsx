// TODO: implement.
import type { MapViewProps } from '@/types/services/MapView';

export function MapViewAdapter(_props: MapViewProps) {
  return null;
}
