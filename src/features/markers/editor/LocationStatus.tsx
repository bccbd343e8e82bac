import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { LocationFieldsApi } from '@/features/markers/editor/useLocationFields';
import { usePlaceLabel } from '@/features/markers/editor/usePlaceLabel';
import { useFixLabel } from '@/features/markers/useFixLabel';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useRuntime';

/** The place label, accuracy and elevation beside Locate, and the reason when there is no fix. */
export function LocationStatus({ fields }: { fields: LocationFieldsApi }) {
  const { location, fixStatus, locateMarker } = fields;
  const openAppSettings = useAction(useServices().links.openAppSettings);
  const isOnline = useIsOnline();
  const placeLabel = usePlaceLabel(isOnline ? location : null);
  const fixLabel = useFixLabel(location);
  const isLocating = fixStatus === 'locating';
  const lines = [isOnline ? placeLabel : 'Offline. Place name to follow.', fixLabel];
  const description = location ? lines.filter(Boolean).join('\n') : 'No location yet';

  return (
    <View>
      <View className="flex-row items-center gap-3 py-1">
        <Text className="flex-1 text-sm text-content-muted">
          {isLocating ? 'Finding your location…' : description}
        </Text>
        <Button
          label="Locate"
          icon={LocateFixed}
          variant="text"
          isBusy={isLocating}
          onPress={locateMarker}
        />
      </View>
      {fixStatus === 'denied' && (
        <Notice
          tone="warning"
          icon={LocateOff}
          title="Location access is off"
          detail="You can type the coordinates."
          action={{ label: 'Open Settings', onPress: openAppSettings }}
        />
      )}
      {fixStatus === 'unavailable' && (
        <Notice
          tone="warning"
          icon={LocateOff}
          title="No GPS signal"
          detail="Try again under open sky, or type the coordinates."
        />
      )}
    </View>
  );
}
