import { parseISO } from 'date-fns/parseISO';
import { useRef } from 'react';
import { Pressable, Text, View } from 'react-native';
import { SelectionIndicator } from '@/components/SelectionIndicator';
import { Thumbnail } from '@/components/Thumbnail';
import type { PictureSummary } from '@/systems/pictures/PictureQueries';
import { BAR_MAX_FONT_SCALE } from '@/theme/fontScales';
import type { Rectangle } from '@/types/Geometry';
import { formatShortDate } from '@/utils/formatDates';
import { formatPictureLabel } from '@/utils/formatPictureLabel';
import { mergeClassNames } from '@/utils/mergeClassNames';

export const LONG_PRESS_DURATION_MS = 350;

interface PictureTileProps {
  picture: PictureSummary;
  captionField?: 'name' | 'date';
  /** When given, the tile is a checkbox rather than a button. */
  isSelected?: boolean;
  /** `frame` is the tile's position in the window. A screen reader's activation has none. */
  onPress(frame?: Rectangle): void;
  onLongPress?(): void;
}

export function PictureTile({
  picture,
  captionField = 'name',
  isSelected,
  onPress,
  onLongPress,
}: PictureTileProps) {
  const viewRef = useRef<View>(null);
  const frameRef = useRef<Rectangle>(undefined);
  const date = formatShortDate(parseISO(picture.takenDay));
  const caption = captionField === 'name' ? picture.scientificName : date;

  function measureFrame() {
    viewRef.current?.measureInWindow((x, y, width, height) => {
      frameRef.current = { x, y, width, height };
    });
  }

  return (
    <Pressable
      ref={viewRef}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={`${formatPictureLabel(picture.scientificName)}, ${date}`}
      delayLongPress={LONG_PRESS_DURATION_MS}
      onPressIn={measureFrame}
      onPress={() => onPress(frameRef.current)}
      onLongPress={onLongPress}
      className="aspect-square overflow-hidden rounded-lg active:opacity-80"
    >
      <Thumbnail filePath={picture.filePath} className="h-full w-full" />
      {caption !== null && (
        <View className="absolute bottom-0 left-0 right-0 bg-black/60 px-2 py-1.5">
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className={mergeClassNames(
              'text-xs font-medium text-on-picture',
              captionField === 'name' && 'italic'
            )}
          >
            {caption}
          </Text>
        </View>
      )}
      {isSelected !== undefined && <SelectionIndicator isSelected={isSelected} />}
    </Pressable>
  );
}
