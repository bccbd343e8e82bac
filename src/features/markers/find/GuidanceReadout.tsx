import { useValue } from '@legendapp/state/react';
import Compass from 'lucide-react-native/icons/compass';
import Footprints from 'lucide-react-native/icons/footprints';
import { Text, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { useAccuracyLabel } from '@/hooks/useAccuracyLabel';
import { useSettings } from '@/hooks/useRuntime';
import type { Guidance } from '@/systems/location/Guidance';
import { TITLE_MAX_FONT_SCALE } from '@/theme/fontScales';
import { formatBearing, formatDistance } from '@/utils/formatLocation';
import { joinDetails } from '@/utils/formatText';

const NORTH_UP_BADGE = { icon: Compass, label: 'North is up' };
const TRAVEL_UP_BADGE = { icon: Footprints, label: 'Your direction of travel is up' };

export function GuidanceReadout({ guidance }: { guidance: Guidance }) {
  const unit = useValue(useSettings().distanceUnit);
  const accuracyLabel = useAccuracyLabel(guidance.accuracyM);
  const badge = guidance.headingDegrees === null ? NORTH_UP_BADGE : TRAVEL_UP_BADGE;

  return (
    <View accessible className="items-center gap-1">
      <Text
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        className="text-center text-5xl font-semibold leading-[56px] tracking-tight text-content"
      >
        {formatDistance(guidance.distanceM, unit)}
      </Text>
      <Text className="text-center text-base text-content-muted">
        {joinDetails(
          formatBearing(guidance.bearingDegrees),
          accuracyLabel && `GPS ${accuracyLabel}`
        )}
      </Text>
      <Badge {...badge} tone="neutral" className="mt-1 px-3 py-1" />
    </View>
  );
}
