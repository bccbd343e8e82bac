import { ClusterPin } from '@/features/markers/map/ClusterPin';
import { MarkerPin } from '@/features/markers/map/MarkerPin';
import { unprojectPoint } from '@/systems/markers/MapProjection';
import type { MarkerCluster } from '@/systems/markers/MarkerClusters';
import type { MarkerDetails } from '@/systems/markers/MarkerQueries';
import type { Coordinates, MarkerKind } from '@/types/Models';
import type { MapPin } from '@/types/services/MapView';
import { formatCount } from '@/utils/formatText';

export function createMarkerPin(marker: MarkerDetails, isSelected: boolean): MapPin {
  const { id, lat, lon, title, kind, pictureFilePath } = marker;
  return {
    key: [id, kind, pictureFilePath, isSelected].join(),
    lat,
    lon,
    label: title,
    content: <MarkerPin kind={kind} pictureFilePath={pictureFilePath} isSelected={isSelected} />,
    isOnTop: isSelected,
  };
}

export function createClusterPin(cluster: MarkerCluster): MapPin {
  const markerCount = cluster.members.length;
  return {
    ...unprojectPoint(cluster),
    key: [cluster.id, markerCount].join(),
    label: formatCount(markerCount, 'marker'),
    content: <ClusterPin markerCount={markerCount} />,
  };
}

/** The pin of the marker that is being edited. */
export function createDraftPin({ lat, lon }: Coordinates, kind: MarkerKind): MapPin {
  return { key: kind, lat, lon, label: 'This marker', content: <MarkerPin kind={kind} /> };
}
