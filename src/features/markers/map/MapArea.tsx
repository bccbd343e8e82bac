import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useRuntime';
import type { MapViewProps } from '@/types/services/MapView';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** The map reports no tile errors, so a connection that delivers nothing shows as a timeout. */
const TILE_TIMEOUT_MS = 10_000;

/** The map, with "Offline" over it while it has no tiles. Empty in a build without a Maps key. */
export function MapArea(props: Omit<MapViewProps, 'onTilesLoad'>) {
  const { MapView } = useServices();
  const isOnline = useIsOnline();
  const [hasTiles, setHasTiles] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View className="flex-1">
      {MapView && <MapView {...props} onTilesLoad={() => setHasTiles(true)} />}
      {(!isOnline || (hasTimedOut && !hasTiles)) && (
        <View
          pointerEvents="none"
          className={mergeClassNames(
            'absolute inset-x-0 items-start p-2',
            props.isInteractive && 'items-center'
          )}
          style={{ top: props.topInset ?? 0 }}
        >
          <Badge label="Offline" tone="warning" icon={WifiOff} className="px-2.5 py-1.5" />
        </View>
      )}
    </View>
  );
}
