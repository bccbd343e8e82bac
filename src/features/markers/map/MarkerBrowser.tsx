import { type Ref, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NAVIGATION_BAR_HEIGHT } from '@/components/NavigationBar';
import { MarkerList } from '@/features/markers/MarkerList';
import type { ListMapHandle } from '@/features/markers/map/ClusteredMap';
import { ListMap } from '@/features/markers/map/ListMap';
import { MapUnavailableNotice } from '@/features/markers/map/MapUnavailableNotice';
import { MarkerCard } from '@/features/markers/map/MarkerCard';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useRuntime';
import { getMarkerDetails } from '@/systems/markers/MarkerQueries';

interface MarkerBrowserProps {
  listId: string;
  initialMarkerId?: string;
  mapRef: Ref<ListMapHandle>;
}

/** The full-screen map, or a list in a build without a Maps key, and the selected marker's card. */
export function MarkerBrowser({ listId, initialMarkerId, mapRef }: MarkerBrowserProps) {
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const [selectedMarkerId, setSelectedMarkerId] = useState(initialMarkerId ?? null);
  const [cardHeight, setCardHeight] = useState(0);
  const selectedMarker = useDatabaseQuery(getMarkerDetails, selectedMarkerId);
  if (selectedMarker === undefined) {
    return null;
  }

  const sharedProps = {
    bottomInset: selectedMarker ? cardHeight : insets.bottom,
    onSelect: setSelectedMarkerId,
  };
  const notice = (
    <View className="px-4 py-2">
      <MapUnavailableNotice />
    </View>
  );
  return (
    <View className={MapView ? 'absolute inset-0 overflow-hidden' : 'flex-1 overflow-hidden'}>
      {MapView ? (
        <ListMap
          {...sharedProps}
          ref={mapRef}
          listId={listId}
          selectedMarker={selectedMarker}
          topInset={insets.top + NAVIGATION_BAR_HEIGHT}
        />
      ) : (
        <MarkerList {...sharedProps} filter={{ listId }} header={notice} />
      )}
      {selectedMarker && (
        <MarkerCard
          marker={selectedMarker}
          onClose={() => setSelectedMarkerId(null)}
          onHeightChange={setCardHeight}
        />
      )}
    </View>
  );
}
