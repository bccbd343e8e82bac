import { Text } from 'react-native';
import { TITLE_MAX_FONT_SCALE } from '@/components/LargeTitle';

/** A 30 pt heading without the subtitle and margins of `LargeTitle`. */
export function TitleText({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
      className="text-3xl font-semibold tracking-tight text-content"
    >
      {children}
    </Text>
  );
}
