import { Pressable, Text, View } from 'react-native';
import { Thumbnail } from '@/components/Thumbnail';
import type { PictureSummary } from '@/systems/pictures/PictureQueries';

interface PictureTileProps {
  picture: PictureSummary;
  onPress(): void;
}

export function PictureTile({ picture, onPress }: PictureTileProps) {
  const { scientificName } = picture;
  return (
    <Pressable
      role="button"
      aria-label={scientificName ? `Picture of ${scientificName}` : 'Unlabelled picture'}
      onPress={onPress}
      className="aspect-square overflow-hidden rounded-lg active:opacity-80"
    >
      <Thumbnail filePath={picture.filePath} className="h-full w-full" />
      {scientificName !== null && (
        <View className="absolute bottom-0 left-0 right-0 bg-black/60 px-2 py-1.5">
          <Text numberOfLines={1} className="text-xs font-medium italic text-on-picture">
            {scientificName}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
