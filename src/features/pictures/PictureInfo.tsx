import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Text, View } from 'react-native';
import { IconLabel } from '@/components/IconLabel';
import { useAccuracyLabel } from '@/hooks/useAccuracyLabel';
import type { PictureDetails } from '@/systems/pictures/PictureQueries';
import { formatTakenAt } from '@/utils/formatDates';
import { formatCoordinates } from '@/utils/formatLocation';
import { joinDetails } from '@/utils/formatText';
import { getCoordinates } from '@/utils/getCoordinates';
import { mergeClassNames } from '@/utils/mergeClassNames';

export function PictureInfo({ picture }: { picture: PictureDetails }) {
  const accuracyLabel = useAccuracyLabel(picture.accuracyM);
  const coordinates = getCoordinates(picture);
  return (
    <View className="gap-2 p-4">
      <View>
        <Text
          role="heading"
          className={mergeClassNames(
            'text-xl font-medium text-content',
            picture.scientificName && 'italic'
          )}
        >
          {picture.scientificName ?? 'Unlabelled'}
        </Text>
        <Text className="text-sm text-content-muted">
          {joinDetails(picture.commonName, picture.listName)}
        </Text>
      </View>
      <IconLabel icon={Calendar} label={formatTakenAt(picture)} />
      {coordinates ? (
        <IconLabel
          icon={MapPin}
          label={joinDetails(formatCoordinates(coordinates), accuracyLabel)}
        />
      ) : (
        <IconLabel icon={MapPinOff} tone="warning" label="No location" />
      )}
    </View>
  );
}
