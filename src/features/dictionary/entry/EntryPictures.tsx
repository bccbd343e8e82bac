import { useNavigation } from '@react-navigation/native';
import { Pressable, Text, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { Thumbnail } from '@/components/Thumbnail';
import { VirtualList } from '@/components/VirtualList';
import type { PagedRows } from '@/hooks/usePagedQuery';
import type { PictureSummary } from '@/systems/pictures/PictureQueries';
import { formatCount } from '@/utils/formatText';

interface EntryPicturesProps {
  entryId: string;
  pictures: PagedRows<PictureSummary>;
  pictureCount: number;
}

/** A horizontal strip of the plant's pictures from all lists. */
export function EntryPictures({ entryId, pictures, pictureCount }: EntryPicturesProps) {
  const navigation = useNavigation();

  function openPicture(pictureId: string) {
    navigation.navigate('PictureDetail', { pictureId, filter: { entryId } });
  }

  if (pictureCount === 0) {
    return (
      <View>
        <SectionLabel label="No pictures yet" className="pb-0.5" />
        <Text className="text-sm text-content-muted">
          Pictures that you label with this plant show here.
        </Text>
      </View>
    );
  }
  return (
    <View>
      <SectionLabel label={formatCount(pictureCount, 'picture')} />
      <View className="-mx-4 h-[104px]">
        <VirtualList
          horizontal
          rows={pictures.rows}
          keyExtractor={(picture) => picture.id}
          renderRow={(picture, index) => (
            <Pressable
              role="button"
              aria-label={`Picture ${index + 1} of ${picture.scientificName}`}
              onPress={() => openPicture(picture.id)}
              className="pr-1.5 active:opacity-80"
            >
              <Thumbnail filePath={picture.filePath} className="h-[104px] w-[104px]" />
            </Pressable>
          )}
          estimatedItemSize={110}
          onEndReached={pictures.loadNextPage}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ paddingLeft: 16, paddingRight: 10 }}
        />
      </View>
    </View>
  );
}
