import { useValue } from '@legendapp/state/react';
import { useSettings } from '@/hooks/useRuntime';
import { formatLength } from '@/utils/formatLocation';

/** Formats an accuracy as "±6 m". Returns null when it is unknown or Settings hides it. */
export function useAccuracyLabel(accuracyM: number | null): string | null {
  const settings$ = useSettings();
  const isShown = useValue(settings$.isGpsAccuracyShown);
  const unit = useValue(settings$.distanceUnit);
  return isShown && accuracyM !== null ? `±${formatLength(accuracyM, unit)}` : null;
}
