import { Text } from 'react-native';

/** One sentence in place of rows, where an `EmptyState` would not fit above the keyboard. */
export function EmptyHint({ text }: { text: string }) {
  return <Text className="px-8 py-6 text-center text-base text-content-muted">{text}</Text>;
}
