import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** A card of rows with separators between them. */
export function MenuGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View className="overflow-hidden rounded-2xl bg-surface-raised">
      {Children.map(rows, (row, index) => (
        <View className={index > 0 ? 'border-t border-outline' : 'border-outline'}>{row}</View>
      ))}
    </View>
  );
}
