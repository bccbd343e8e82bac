import { useValue } from '@legendapp/state/react';
import { useAccuracyLabel } from '@/hooks/useAccuracyLabel';
import { useSettings } from '@/hooks/useRuntime';
import type { MarkerLocation } from '@/systems/markers/MarkerFormSchema';
import { formatLength } from '@/utils/formatLocation';
import { joinDetails } from '@/utils/formatText';

/** Formats the known parts of "GPS ±6 m · Elevation 860 m". */
export function useFixLabel(location: MarkerLocation | null): string {
  const unit = useValue(useSettings().distanceUnit);
  const accuracyLabel = useAccuracyLabel(location?.accuracyM ?? null);
  const elevationM = location?.elevationM ?? null;
  return joinDetails(
    accuracyLabel && `GPS ${accuracyLabel}`,
    elevationM !== null && `Elevation ${formatLength(elevationM, unit)}`
  );
}
