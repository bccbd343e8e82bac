import type { Observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { IconLabel } from '@/components/IconLabel';
import { useAccuracyLabel } from '@/hooks/useAccuracyLabel';
import type { LocationResult } from '@/systems/location/LocationSession';

interface CaptureStatusProps {
  /** Null while the fix is pending. */
  locationResult$: Observable<LocationResult | null>;
}

export function CaptureStatus({ locationResult$ }: CaptureStatusProps) {
  const result = useValue(locationResult$);
  const accuracyLabel = useAccuracyLabel(
    result?.status === 'located' ? result.fix.accuracyM : null
  );

  if (!result) {
    return <IconLabel icon={Locate} label="Saved · Finding location…" />;
  }
  if (result.status === 'located') {
    return (
      <IconLabel
        icon={LocateFixed}
        tone="success"
        label={`Saved · ${accuracyLabel ?? 'Located'}`}
      />
    );
  }
  return <IconLabel icon={MapPinOff} tone="warning" label="Saved · No location" />;
}
