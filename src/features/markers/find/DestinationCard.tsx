import { Text, View } from 'react-native';
import { MarkerImage } from '@/features/markers/MarkerImage';
import type { Destination } from '@/systems/markers/Destinations';
import { formatCoordinates } from '@/utils/formatLocation';
import { mergeClassNames } from '@/utils/mergeClassNames';

export function DestinationCard({ destination }: { destination: Destination }) {
  const { title, scientificName, dateLabel, notes } = destination;
  const isTitlePlantName = title === scientificName;
  return (
    <View className="gap-2.5 rounded-2xl bg-surface-raised p-3">
      <View className="flex-row items-start gap-3">
        <MarkerImage kind={destination.kind} pictureFilePath={destination.pictureFilePath} />
        <View className="flex-1">
          <Text
            className={mergeClassNames(
              'text-base font-semibold text-content',
              isTitlePlantName && 'italic'
            )}
          >
            {title}
          </Text>
          {scientificName !== null && !isTitlePlantName && (
            <Text className="text-sm italic text-content-muted">{scientificName}</Text>
          )}
          {dateLabel !== null && <Text className="text-sm text-content-muted">{dateLabel}</Text>}
          <Text selectable className="text-sm text-content-muted">
            {formatCoordinates(destination)}
          </Text>
        </View>
      </View>
      {notes !== null && <Text className="text-sm text-content">{notes}</Text>}
    </View>
  );
}
