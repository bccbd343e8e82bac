import { Text } from 'react-native';
import { CoverCaption } from '@/components/covers/CoverCaption';
import { CoverHeader } from '@/components/covers/CoverHeader';
import { ExpandableText } from '@/components/ExpandableText';
import { TitleText } from '@/components/TitleText';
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
        <CoverCaption hasPicture={list.coverFilePath !== null}>
          <TitleText className="text-on-picture">{list.name}</TitleText>
          <Text className="mt-0.5 text-sm text-on-picture">
            {joinDetails(list.place, dayRange, formatCount(list.pictureCount, 'picture'))}
          </Text>
        </CoverCaption>
      </CoverHeader>
      {list.description !== null && (
        <ExpandableText text={list.description} className="px-4 pt-3" />
      )}
    </>
  );
}
