import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

/** 30 pt text is already large, and at 200% one word would not fit a small phone. */
export const TITLE_MAX_FONT_SCALE = 1.3;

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
        <Text
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
          className="text-3xl font-semibold tracking-tight text-content"
        >
          {title}
        </Text>
        <Text className="mt-0.5 min-h-5 text-sm text-content-muted">{subtitle}</Text>
      </View>
      {actions}
    </View>
  );
}
