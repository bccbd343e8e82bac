import { useValue } from '@legendapp/state/react';
import { useAccuracyLabel } from '@/hooks/useAccuracyLabel';
import { useSettings } from '@/hooks/useRuntime';
import type { MarkerLocation } from '@/systems/markers/MarkerFormSchema';
import { formatLength } from '@/utils/formatLocation';
import { joinDetails } from '@/utils/formatText';

/** Formats the known parts of "Near Carson, Washington · ±6 m · Elevation 860 m". */
export function useLocationDetails(
  placeLabel: string | null,
  location: MarkerLocation | null
): string {
  const unit = useValue(useSettings().distanceUnit);
  const accuracyLabel = useAccuracyLabel(location?.accuracyM ?? null);
  const elevationM = location?.elevationM ?? null;
  return joinDetails(
    placeLabel,
    accuracyLabel,
    elevationM !== null && `Elevation ${formatLength(elevationM, unit)}`
  );
}
