import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/FloatingButton';
import { PictureTile } from '@/components/PictureTile';
import { VirtualList } from '@/components/VirtualList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getPicturePage } from '@/systems/pictures/PictureQueries';
import type { PictureFilter } from '@/types/Models';

/** With each tile's own padding, this makes the 16 pt screen margin. */
const GRID_PADDING = 13;

interface PictureGridProps {
  filter: PictureFilter;
  columnCount: number;
  /** Scrolls with the tiles, at the full width of the screen. */
  header?: ReactNode;
  emptyState: ReactElement;
}

export function PictureGrid({ filter, columnCount, header, emptyState }: PictureGridProps) {
  const navigation = useNavigation();
  const { rows, loadNextPage } = usePagedQuery(getPicturePage, filter);

  return (
    <VirtualList
      rows={rows}
      keyExtractor={(picture) => picture.id}
      renderRow={(picture) => (
        <View className="p-[3px]">
          <PictureTile
            picture={picture}
            onPress={() => navigation.navigate('PictureDetail', { pictureId: picture.id, filter })}
          />
        </View>
      )}
      numColumns={columnCount}
      onEndReached={loadNextPage}
      header={<View style={{ marginHorizontal: -GRID_PADDING }}>{header}</View>}
      emptyState={emptyState}
      contentContainerStyle={{
        paddingLeft: GRID_PADDING,
        paddingRight: GRID_PADDING,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}
