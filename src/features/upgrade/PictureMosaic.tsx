import { useIsFocused } from '@react-navigation/native';
import Clover from 'lucide-react-native/icons/clover';
import Flower from 'lucide-react-native/icons/flower';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Leaf from 'lucide-react-native/icons/leaf';
import Sprout from 'lucide-react-native/icons/sprout';
import TreePine from 'lucide-react-native/icons/tree-pine';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile } from '@/components/IconTile';
import { Thumbnail } from '@/components/Thumbnail';
import { MosaicGradient } from '@/features/upgrade/MosaicGradient';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getPicturePage } from '@/systems/pictures/PictureQueries';
import { useActiveColorScheme } from '@/theme/ThemeProvider';
import { splitIntoChunks } from '@/utils/splitIntoChunks';

const COLUMN_COUNT = 3;
const MIN_VISIBLE_HEIGHT = 104;
const TILE_CLASS_NAME = 'h-full w-full rounded-none';

/** One per tile, shown where the user has no picture. */
const TILE_ICONS = [
  [Sprout, Flower2, Leaf],
  [Clover, TreePine, Flower],
  [Leaf, Sprout, Flower2],
  [Flower, Clover, TreePine],
].flat();

/** The user's latest pictures, from the top edge of the screen down to the content below. */
export function PictureMosaic() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const pictures = useDatabaseQuery(getPicturePage, { limit: TILE_ICONS.length, offset: 0 }, {});
  const hasPictures = Boolean(pictures?.length);
  const isDark = useActiveColorScheme() === 'dark' || hasPictures;
  const tiles = pictures
    ? TILE_ICONS.map((icon, index) => ({ icon, index, picture: pictures[index] }))
    : [];

  return (
    <View
      aria-hidden
      className="grow overflow-hidden"
      style={{ minHeight: insets.top + MIN_VISIBLE_HEIGHT }}
    >
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      <View className="absolute left-0 right-0 top-0 gap-0.5">
        {splitIntoChunks(tiles, COLUMN_COUNT).map((row) => (
          <View key={row[0]?.index} className="flex-row gap-0.5">
            {row.map(({ icon, index, picture }) => (
              <View key={index} className="aspect-square flex-1">
                {picture ? (
                  <Thumbnail filePath={picture.filePath} className={TILE_CLASS_NAME} />
                ) : (
                  <IconTile icon={icon} iconSize={36} className={TILE_CLASS_NAME} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <MosaicGradient hasScrim={hasPictures} />
    </View>
  );
}
