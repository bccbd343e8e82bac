import { Text, View } from 'react-native';

interface ValueRowProps {
  label: string;
  value: string;
}

/** A row of a `MenuGroup` that only shows a value. */
export function ValueRow({ label, value }: ValueRowProps) {
  return (
    <View accessible className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5">
      <Text className="flex-1 text-base text-content">{label}</Text>
      <Text className="max-w-[45%] text-right text-sm text-content-muted">{value}</Text>
    </View>
  );
}
