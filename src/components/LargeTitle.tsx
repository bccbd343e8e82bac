import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { TitleText } from '@/components/TitleText';

interface LargeTitleProps {
  title: string;
  /** Its line keeps its height while the counts load. */
  subtitle: string | undefined;
  actions?: ReactNode;
}

export function LargeTitle({ title, subtitle, actions }: LargeTitleProps) {
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <View className="flex-1">
        <TitleText numberOfLines={2}>{title}</TitleText>
        <Text className="mt-0.5 min-h-5 text-sm text-content-muted">{subtitle}</Text>
      </View>
      {actions}
    </View>
  );
}
