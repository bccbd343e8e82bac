import MapIcon from 'lucide-react-native/icons/map';
import { ScrollView, View } from 'react-native';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { PlantLinks } from '@/features/dictionary/links/PlantLinks';
import { DestinationCard } from '@/features/markers/find/DestinationCard';
import { LiveGuidance } from '@/features/markers/find/LiveGuidance';
import { useOpenInMaps } from '@/features/markers/useOpenInMaps';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { getDestination } from '@/systems/markers/Destinations';
import type { ScreenProps } from '@/types/Routes';

export function FindAgainScreen({ route }: ScreenProps<'FindAgain'>) {
  const destination = useDatabaseQuery(getDestination, route.params);
  const openInMaps = useOpenInMaps();
  useLeaveWhenDeleted(destination === null);

  return (
    <Screen>
      <NavigationBar title="Find again" />
      {destination && (
        <>
          <ScrollView tabIndex={0} contentContainerClassName="gap-5 p-4">
            <LiveGuidance destination={destination} />
            <View className="gap-1">
              <DestinationCard destination={destination} />
              {destination.scientificName !== null && (
                <PlantLinks scientificName={destination.scientificName} />
              )}
            </View>
          </ScrollView>
          <BottomBar>
            <Button
              label="Open in maps"
              icon={MapIcon}
              variant="secondary"
              onPress={() => openInMaps(destination)}
              className="flex-1"
            />
          </BottomBar>
        </>
      )}
    </Screen>
  );
}
