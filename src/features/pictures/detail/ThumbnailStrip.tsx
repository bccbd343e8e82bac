import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Thumbnail } from '@/components/Thumbnail';
import type { IndexedPicture, PictureWindow } from '@/systems/pictures/PictureWindow';
import { formatNumber } from '@/utils/formatText';
import { mergeClassNames } from '@/utils/mergeClassNames';

const CELL_SIZE = 60;
/** With each cell's own padding, this makes the 16 pt screen margin. */
const EDGE_PADDING = 14;

function getCenteringOffset(cellIndex: number, cellCount: number, stripWidth: number): number {
  const maxOffset = 2 * EDGE_PADDING + cellCount * CELL_SIZE - stripWidth;
  const cellCenter = EDGE_PADDING + (cellIndex + 0.5) * CELL_SIZE;
  return Math.max(0, Math.min(maxOffset, cellCenter - stripWidth / 2));
}

interface ThumbnailStripProps {
  pictureWindow: PictureWindow;
  onIndexChange(index: number): void;
}

/** Keeps the current picture centred. Mount a new one when the window's offset changes. */
export function ThumbnailStrip({ pictureWindow, onIndexChange }: ThumbnailStripProps) {
  const { pictures, index, offset } = pictureWindow;
  const listRef = useRef<LegendListRef>(null);
  const isMotionReduced = useReducedMotion();
  const { width } = useSafeAreaFrame();
  const scrollOffset = getCenteringOffset(index - offset, pictures.length, width);
  const appliedOffset = useRef(scrollOffset);

  useEffect(() => {
    if (appliedOffset.current !== scrollOffset) {
      appliedOffset.current = scrollOffset;
      listRef.current?.scrollToOffset({ offset: scrollOffset, animated: !isMotionReduced });
    }
  }, [scrollOffset, isMotionReduced]);

  function renderThumbnail({ item: picture }: { item: IndexedPicture }) {
    const isCurrent = picture.index === index;
    return (
      <Pressable
        role="radio"
        aria-checked={isCurrent}
        aria-label={`Picture ${formatNumber(picture.index + 1)}`}
        onPress={() => onIndexChange(picture.index)}
        className="p-0.5 active:opacity-70"
        style={{ width: CELL_SIZE, height: CELL_SIZE }}
      >
        <Thumbnail
          filePath={picture.filePath}
          className={mergeClassNames('flex-1', isCurrent ? 'border-2 border-accent' : 'opacity-60')}
        />
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Pictures" className="mt-2.5" style={{ height: CELL_SIZE }}>
      <LegendList
        ref={listRef}
        horizontal
        recycleItems
        data={pictures}
        extraData={index}
        renderItem={renderThumbnail}
        keyExtractor={(picture) => picture.id}
        getFixedItemSize={() => CELL_SIZE}
        initialScrollOffset={scrollOffset}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingLeft: EDGE_PADDING, paddingRight: EDGE_PADDING }}
        style={{ flex: 1 }}
      />
    </View>
  );
}
