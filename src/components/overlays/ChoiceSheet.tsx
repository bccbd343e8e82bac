import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Thumbnail } from '@/components/Thumbnail';
import { useIsHeightCompact } from '@/hooks/useIsHeightCompact';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { TITLE_MAX_FONT_SCALE } from '@/theme/fontScales';

const MAX_HEIGHT = 520;
/** Leaves room for a banner above the sheet on a short phone. */
const MAX_HEIGHT_RATIO = 0.75;

export interface ChoiceSheetHeading {
  title: string;
  subtitle?: ReactNode;
  /** The picture that the choice applies to. */
  pictureFilePath?: string;
  dismissLabel?: string;
}

interface ChoiceSheetProps extends ChoiceSheetHeading {
  searchField: ReactNode;
  onDismiss(): void;
  /** A list that fills the remaining height. */
  children: ReactNode;
}

/** The layout of a sheet with searchable rows. Its height does not follow the number of rows. */
export function ChoiceSheet({
  title,
  subtitle,
  pictureFilePath,
  dismissLabel = 'Cancel',
  searchField,
  onDismiss,
  children,
}: ChoiceSheetProps) {
  const height = Math.min(MAX_HEIGHT, useSafeAreaFrame().height * MAX_HEIGHT_RATIO);
  const isTitleShown = !useIsHeightCompact();
  const isLargeText = useIsLargeText();
  const dismissButton = <Button label={dismissLabel} variant="text" onPress={onDismiss} />;

  return (
    <View role="dialog" aria-label={title} className="shrink" style={{ height }}>
      {isTitleShown && (
        <View className="flex-row items-center gap-3 px-4 pb-3">
          {pictureFilePath !== undefined && !isLargeText && (
            <Thumbnail filePath={pictureFilePath} className="h-16 w-16" />
          )}
          <View className="flex-1">
            <Text
              role="heading"
              maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
              className="text-xl font-semibold tracking-tight text-content"
            >
              {title}
            </Text>
            {subtitle}
          </View>
          {dismissButton}
        </View>
      )}
      {searchField && (
        <View className="flex-row items-center gap-3 px-4 pb-1">
          <View className="flex-1">{searchField}</View>
          {!isTitleShown && dismissButton}
        </View>
      )}
      {children}
    </View>
  );
}
