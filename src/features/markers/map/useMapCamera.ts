import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useJsonValue } from '@/hooks/useJsonValue';
import { fitCamera, SINGLE_MARKER_ZOOM } from '@/systems/markers/MapProjection';
import type { MarkerPoint } from '@/systems/markers/MarkerClusters';
import type { Size } from '@/types/Geometry';
import type { Coordinates } from '@/types/Models';
import type { MapCamera } from '@/types/services/MapView';

interface MapCameraOptions {
  points: MarkerPoint[];
  size: Size;
  /** A map that the user cannot move stays fitted to `points`. */
  isInteractive: boolean;
  /** The map centres on these coordinates whenever they or `bottomInset` change. */
  focus: (Coordinates & { bottomInset: number }) | null;
}

export function useMapCamera({ points, size, isInteractive, focus }: MapCameraOptions) {
  const fittedCamera = useMemo(() => fitCamera(points, size), [points, size]);
  const [targetCamera, setTargetCamera] = useState<MapCamera>(
    focus ? { lat: focus.lat, lon: focus.lon, zoom: SINGLE_MARKER_ZOOM } : fittedCamera
  );
  const [camera, setCamera] = useState(targetCamera);
  const stableFocus = useJsonValue(focus);
  const centerCamera = useEffectEvent(({ lat, lon }: Coordinates) =>
    setTargetCamera({ lat, lon, zoom: camera.zoom })
  );

  useEffect(() => {
    if (stableFocus) {
      centerCamera(stableFocus);
    }
  }, [stableFocus]);

  return {
    camera,
    targetCamera: isInteractive ? targetCamera : fittedCamera,
    handleCameraChange: setCamera,
    moveCamera: setTargetCamera,
    fitMarkers: () => setTargetCamera({ ...fittedCamera }),
  };
}
