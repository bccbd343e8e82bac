// TODO: implement.
import type { MapViewProps } from '@/types/services/MapView';

export function FakeMapView(_props: MapViewProps) {
  return null;
}
