import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import type { ListMapHandle } from '@/features/markers/map/ClusteredMap';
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

  const fitButton = (
    <IconButton icon={Scan} label="Show all markers" onPress={() => mapRef.current?.fitMarkers()} />
  );
  return (
    <Screen>
      <NavigationBar title={list?.name} trailing={MapView && hasMarkers && fitButton} />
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
