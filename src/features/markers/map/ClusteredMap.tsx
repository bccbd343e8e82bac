import { type Ref, useImperativeHandle, useMemo } from 'react';
import { MapArea } from '@/features/markers/map/MapArea';
import { createClusterPin, createMarkerPin } from '@/features/markers/map/mapPins';
import { useMapCamera } from '@/features/markers/map/useMapCamera';
import { useMarkerChoice } from '@/features/markers/useMarkerChoice';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import {
  clusterMarkers,
  getExpansionCamera,
  type MarkerCluster,
  type MarkerPoint,
} from '@/systems/markers/MarkerClusters';
import { getMarkersByIds, type MarkerDetails } from '@/systems/markers/MarkerQueries';
import type { Size } from '@/types/Geometry';
import { formatCount } from '@/utils/formatText';

export interface ListMapHandle {
  fitMarkers(): void;
}

export interface ListMapProps {
  listId: string;
  selectedMarker?: MarkerDetails | null;
  /** The height that the status bar and the header cover. */
  topInset?: number;
  /** The height that the card or the system's bar covers. */
  bottomInset?: number;
  /** Makes the map interactive. A tap beside the pins passes null. */
  onSelect?(markerId: string | null): void;
  ref?: Ref<ListMapHandle>;
}

interface ClusteredMapProps extends ListMapProps {
  points: MarkerPoint[];
  size: Size;
}

export function ClusteredMap(props: ClusteredMapProps) {
  const { listId, points, size, selectedMarker, topInset, bottomInset = 0, onSelect, ref } = props;
  const isInteractive = onSelect !== undefined;
  const chooseMarker = useMarkerChoice();
  const focus = selectedMarker
    ? { lat: selectedMarker.lat, lon: selectedMarker.lon, bottomInset }
    : null;
  const { camera, targetCamera, handleCameraChange, moveCamera, fitMarkers } = useMapCamera({
    points,
    size,
    isInteractive,
    focus,
  });
  useImperativeHandle(ref, () => ({ fitMarkers }));

  const clusters = useMemo(() => clusterMarkers(points, camera, size), [points, camera, size]);
  const singleIds = clusters.filter(({ members }) => members.length === 1).map(({ id }) => id);
  const singleMarkers = useDatabaseQuery(getMarkersByIds, singleIds) ?? [];

  const openCluster = useAction(async (cluster: MarkerCluster) => {
    const expansionCamera = getExpansionCamera(cluster, size);
    if (expansionCamera) {
      moveCamera(expansionCamera);
      return;
    }
    const markerIds = cluster.members.map(({ id }) => id);
    const title = `${formatCount(markerIds.length, 'marker')} here`;
    const markerId = await chooseMarker(title, { listId, markerIds });
    if (markerId) {
      onSelect?.(markerId);
    }
  });

  const clusterPins = clusters
    .filter(({ members }) => members.length > 1)
    .map((cluster) => ({ ...createClusterPin(cluster), onPress: () => openCluster(cluster) }));
  const markerPins = singleMarkers
    .filter(({ id }) => id !== selectedMarker?.id)
    .map((marker) => ({ ...createMarkerPin(marker, false), onPress: () => onSelect?.(marker.id) }));
  const selectedPins = selectedMarker ? [createMarkerPin(selectedMarker, true)] : [];

  return (
    <MapArea
      label="Map of markers"
      targetCamera={targetCamera}
      pins={[...clusterPins, ...markerPins, ...selectedPins]}
      isInteractive={isInteractive}
      topInset={topInset}
      bottomInset={bottomInset}
      onCameraChange={handleCameraChange}
      onPress={() => onSelect?.(null)}
    />
  );
}
