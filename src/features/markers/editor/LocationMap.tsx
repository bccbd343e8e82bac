import { LocationChoiceSheet } from '@/features/markers/editor/LocationChoiceSheet';
import { MapArea } from '@/features/markers/map/MapArea';
import { MapPreview } from '@/features/markers/map/MapPreview';
import { createDraftPin } from '@/features/markers/map/mapPins';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useJsonValue } from '@/hooks/useJsonValue';
import { useOverlays } from '@/hooks/useRuntime';
import { SINGLE_MARKER_ZOOM } from '@/systems/markers/MapProjection';
import { getMarkerPage } from '@/systems/markers/MarkerQueries';
import type { Coordinates, MarkerKind } from '@/types/Models';

const WORLD_CAMERA = { lat: 25, lon: 0, zoom: 1 };

interface LocationMapProps {
  listId: string;
  kind: MarkerKind;
  coordinates: Coordinates | null;
  onChange(coordinates: Coordinates): void;
}

/** Previews `coordinates`, or the area of the list's latest marker until there are any. */
export function LocationMap({ listId, kind, coordinates, onChange }: LocationMapProps) {
  const { showSheet } = useOverlays();
  const latestMarker = useDatabaseQuery(getMarkerPage, { limit: 1, offset: 0 }, { listId })?.[0];
  const center = coordinates ?? latestMarker;
  const camera = useJsonValue(
    center ? { lat: center.lat, lon: center.lon, zoom: SINGLE_MARKER_ZOOM } : WORLD_CAMERA
  );

  const chooseLocation = useAction(async () => {
    const choice = await showSheet<Coordinates>((closeSheet) => (
      <LocationChoiceSheet
        kind={kind}
        camera={camera}
        coordinates={coordinates}
        onClose={closeSheet}
      />
    ));
    if (choice) {
      onChange(choice);
    }
  });

  return (
    <MapPreview label="Choose on the map" onPress={chooseLocation}>
      <MapArea
        label="Map preview"
        targetCamera={camera}
        pins={coordinates ? [createDraftPin(coordinates, kind)] : []}
        isInteractive={false}
      />
    </MapPreview>
  );
}
