import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import type { ListMapHandle } from '@/features/markers/map/ClusteredMap';
import { MapHeader } from '@/features/markers/map/MapHeader';
import { MarkerBrowser } from '@/features/markers/map/MarkerBrowser';
import { NoMarkersState } from '@/features/markers/NoMarkersState';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { useServices } from '@/hooks/useRuntime';
import { getPlantListDetails } from '@/systems/lists/PlantListQueries';
import type { ScreenProps } from '@/types/Routes';

export function MapScreen({ navigation, route }: ScreenProps<'Map'>) {
  const { listId, markerId } = route.params;
  const { MapView } = useServices();
  const list = useDatabaseQuery(getPlantListDetails, listId);
  const mapRef = useRef<ListMapHandle>(null);
  const hasMarkers = Boolean(list?.markerCount);
  useLeaveWhenDeleted(list === null);

  return (
    <Screen>
      {MapView && list && hasMarkers ? (
        <MapHeader title={list.name} onFitMarkers={() => mapRef.current?.fitMarkers()} />
      ) : (
        <NavigationBar title={list?.name} />
      )}
      {hasMarkers && <MarkerBrowser listId={listId} initialMarkerId={markerId} mapRef={mapRef} />}
      {list?.markerCount === 0 && (
        <ScrollView contentContainerClassName="grow justify-center pb-14">
          <NoMarkersState>
            <Button
              label="Add marker"
              icon={Plus}
              onPress={() => navigation.navigate('MarkerEditor', { listId })}
            />
          </NoMarkersState>
        </ScrollView>
      )}
    </Screen>
  );
}
