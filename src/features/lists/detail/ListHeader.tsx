import { Text } from 'react-native';
import { CoverHeader } from '@/components/covers/CoverHeader';
import { ExpandableText } from '@/components/ExpandableText';
import { TITLE_MAX_FONT_SCALE } from '@/components/LargeTitle';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { formatDayRange } from '@/utils/formatDates';
import { formatCount, joinDetails } from '@/utils/formatText';

export function ListHeader({ list }: { list: PlantListDetails }) {
  const { firstPictureDay, lastPictureDay } = list;
  const dayRange =
    firstPictureDay && lastPictureDay && formatDayRange(firstPictureDay, lastPictureDay);
  return (
    <>
      <CoverHeader filePath={list.coverFilePath}>
        <Text
          role="heading"
          maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
          className="text-3xl font-semibold tracking-tight text-on-picture"
        >
          {list.name}
        </Text>
        <Text className="mt-0.5 text-sm text-on-picture">
          {joinDetails(list.place, dayRange, formatCount(list.pictureCount, 'picture'))}
        </Text>
      </CoverHeader>
      {list.description !== null && (
        <ExpandableText text={list.description} className="px-4 pt-3" />
      )}
    </>
  );
}
