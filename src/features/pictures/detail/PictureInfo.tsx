import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Tag from 'lucide-react-native/icons/tag';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ExpandableText } from '@/components/ExpandableText';
import { IconLabel } from '@/components/IconLabel';
import { PlantLinks } from '@/features/dictionary/links/PlantLinks';
import { PictureTitle } from '@/features/pictures/detail/PictureTitle';
import { useAccuracyLabel } from '@/hooks/useAccuracyLabel';
import type { PictureDetails } from '@/systems/pictures/PictureQueries';
import { formatTakenAt } from '@/utils/formatDates';
import { formatCoordinates } from '@/utils/formatLocation';
import { joinDetails } from '@/utils/formatText';
import { getCoordinates } from '@/utils/getCoordinates';

interface PictureInfoProps {
  picture: PictureDetails;
  onLabel(): void;
}

/** Scrolls when long or large text would leave too little room for the picture. */
export function PictureInfo({ picture, onLabel }: PictureInfoProps) {
  const accuracyLabel = useAccuracyLabel(picture.accuracyM);
  const coordinates = getCoordinates(picture);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ flexGrow: 0, maxHeight: '34%' }}
      contentContainerClassName="gap-1.5 px-4 pb-1 pt-2.5"
    >
      <PictureTitle picture={picture} />
      {picture.caption !== null && <ExpandableText text={picture.caption} />}
      <IconLabel icon={Calendar} label={formatTakenAt(picture)} />
      {coordinates ? (
        <IconLabel
          icon={MapPin}
          label={joinDetails(formatCoordinates(coordinates), accuracyLabel)}
        />
      ) : (
        <IconLabel icon={MapPinOff} tone="warning" label="No location" />
      )}
      {picture.scientificName === null ? (
        <View className="flex-row">
          <Chip icon={Tag} label="Label this picture" onPress={onLabel} />
        </View>
      ) : (
        <PlantLinks scientificName={picture.scientificName} />
      )}
    </ScrollView>
  );
}
