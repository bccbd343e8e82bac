import { Text, View } from 'react-native';
import type { SectionedPicture } from '@/systems/pictures/PictureSections';
import { formatDayHeading } from '@/utils/formatDayHeading';
import { formatCount } from '@/utils/formatText';
import { mergeClassNames } from '@/utils/mergeClassNames';

export function SectionHeader({ firstPicture }: { firstPicture: SectionedPicture }) {
  const { section, scientificName, takenDay } = firstPicture;
  const isDay = section.field === 'takenDay';
  return (
    <View className="flex-row items-center gap-3 px-4 pb-1.5 pt-2.5">
      <Text
        role="heading"
        numberOfLines={2}
        className={mergeClassNames(
          'flex-1 text-base font-semibold text-content',
          !isDay && scientificName && 'italic'
        )}
      >
        {isDay ? formatDayHeading(takenDay) : (scientificName ?? 'Unlabelled')}
      </Text>
      <Text className="text-sm text-content-muted">
        {formatCount(section.pictureCount, 'picture')}
      </Text>
    </View>
  );
}
