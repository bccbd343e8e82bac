import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 20;

export function SheetHandle({ onSwipeDown }: { onSwipeDown(): void }) {
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: SWIPE_DISTANCE,
    onActivate: onSwipeDown,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="h-6 items-center pt-2">
        <View className="h-[5px] w-9 rounded-full bg-outline" />
      </View>
    </GestureDetector>
  );
}
