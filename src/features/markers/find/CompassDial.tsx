import CircleCheck from 'lucide-react-native/icons/circle-check';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { ActivityIndicator, Text, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import type { Guidance } from '@/systems/location/Guidance';
import { usePalette } from '@/theme/ThemeProvider';

const CARDINAL_POINTS = ['N', 'E', 'S', 'W'];
const MAX_DIAMETER = 270;
const DIAMETER_TO_SCREEN_HEIGHT_RATIO = 0.32;

function getRotationStyle(degrees: number) {
  return { transform: [{ rotate: `${Math.round(degrees)}deg` }] };
}

/** The text beside the dial gives the same information, so screen readers skip it. */
export function CompassDial({ guidance }: { guidance: Guidance | null }) {
  const { accent } = usePalette();
  const diameter = Math.min(
    MAX_DIAMETER,
    useSafeAreaFrame().height * DIAMETER_TO_SCREEN_HEIGHT_RATIO
  );
  const upDegrees = guidance?.headingDegrees ?? 0;
  const iconSize = diameter * 0.4;

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full border border-outline bg-surface-raised"
      style={{ width: diameter, height: diameter }}
    >
      {CARDINAL_POINTS.map((letter, index) => (
        <View
          key={letter}
          className="absolute bottom-0 top-0"
          style={getRotationStyle(index * 90 - upDegrees)}
        >
          <View className="h-1/6 justify-center" style={getRotationStyle(upDegrees - index * 90)}>
            <Text allowFontScaling={false} className="text-[14px] font-semibold text-content-muted">
              {letter}
            </Text>
          </View>
        </View>
      ))}
      <View className="h-2/3 w-2/3 items-center justify-center rounded-full bg-accent-subtle">
        {!guidance && <ActivityIndicator size="large" color={accent} />}
        {guidance?.hasArrived && <Icon icon={CircleCheck} color="accent" size={iconSize} />}
        {guidance && !guidance.hasArrived && (
          <View
            testID="compass-arrow"
            style={getRotationStyle(guidance.bearingDegrees - upDegrees)}
          >
            <Navigation2 color={accent} fill={accent} size={iconSize} />
          </View>
        )}
      </View>
    </View>
  );
}
