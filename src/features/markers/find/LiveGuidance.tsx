import LocateOff from 'lucide-react-native/icons/locate-off';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ArrivalNotice } from '@/features/markers/find/ArrivalNotice';
import { CompassDial } from '@/features/markers/find/CompassDial';
import { GuidanceReadout } from '@/features/markers/find/GuidanceReadout';
import { useLiveFix } from '@/features/markers/find/useLiveFix';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useRuntime';
import { getGuidance } from '@/systems/location/Guidance';
import type { Coordinates } from '@/types/Models';

export function LiveGuidance({ destination }: { destination: Coordinates }) {
  const openAppSettings = useAction(useServices().links.openAppSettings);
  const { fix, isDenied, requestPermission } = useLiveFix();
  const guidance = fix && getGuidance(fix, destination);

  if (isDenied) {
    return (
      <EmptyState
        icon={LocateOff}
        tone="warning"
        title="Allow location access in Settings"
        detail="Florula needs your location to show the way."
        className="px-4 py-4"
      >
        <Button label="Open Settings" onPress={openAppSettings} />
        <Button label="Try again" variant="secondary" onPress={requestPermission} />
      </EmptyState>
    );
  }
  return (
    <View className="items-center gap-4">
      <CompassDial guidance={guidance} />
      <View className="min-h-[116px] justify-center gap-1 self-stretch">
        {guidance ? (
          <GuidanceReadout guidance={guidance} />
        ) : (
          <>
            <Text className="text-center text-xl font-semibold text-content">Looking for GPS…</Text>
            <Text className="text-center text-base text-content-muted">
              Open sky helps. No phone signal is needed.
            </Text>
          </>
        )}
      </View>
      {guidance?.isWithinAccuracy && <ArrivalNotice hasArrived={guidance.hasArrived} />}
    </View>
  );
}
