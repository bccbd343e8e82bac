import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ClusteredMap, type ListMapProps } from '@/features/markers/map/ClusteredMap';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { projectMarkers } from '@/systems/markers/MarkerClusters';
import { getMarkerPositions } from '@/systems/markers/MarkerQueries';
import type { Size } from '@/types/Geometry';

/** The map of a list's markers. It mounts once it can be fitted to them. */
export function ListMap(props: ListMapProps) {
  const positions = useDatabaseQuery(getMarkerPositions, props.listId);
  const points = useMemo(() => projectMarkers(positions ?? []), [positions]);
  const [size, setSize] = useState<Size>();

  function updateSize({ width, height }: Size) {
    // A screen that another one covers can report an empty layout.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return (
    <View
      onLayout={(event) => updateSize(event.nativeEvent.layout)}
      className="flex-1 bg-accent-subtle"
    >
      {size && points.length > 0 && <ClusteredMap {...props} points={points} size={size} />}
    </View>
  );
}
