import { Text, View } from 'react-native';

export function ClusterPin({ markerCount }: { markerCount: number }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full border-2 border-on-picture bg-accent">
      <Text allowFontScaling={false} className="text-[13px] font-semibold text-on-accent">
        {markerCount < 1000 ? markerCount : `${Math.floor(markerCount / 1000)}k`}
      </Text>
    </View>
  );
}
