import Lock from 'lucide-react-native/icons/lock';
import { Text, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { MARKER_KINDS } from '@/features/markers/markerKinds';
import type { MarkerDetails } from '@/systems/markers/MarkerQueries';
import { formatShortDate } from '@/utils/formatDates';
import { formatCoordinates } from '@/utils/formatLocation';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** A marker's title, plant or kind, date, coordinates and Private badge. It fills a row. */
export function MarkerSummary({ marker }: { marker: MarkerDetails }) {
  const { title, scientificName, observedAt } = marker;
  const isTitlePlantName = title === scientificName;
  const subject =
    scientificName === null || isTitlePlantName ? (
      MARKER_KINDS[marker.kind].label
    ) : (
      <Text className="italic">{scientificName}</Text>
    );

  return (
    <View className="flex-1">
      <Text
        numberOfLines={2}
        className={mergeClassNames(
          'text-base font-medium leading-5 text-content',
          isTitlePlantName && 'italic'
        )}
      >
        {title}
      </Text>
      <Text numberOfLines={2} className="text-sm text-content-muted">
        {subject}
        {observedAt !== null && ` · ${formatShortDate(observedAt)}`}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text className="text-sm text-content-muted">{formatCoordinates(marker)}</Text>
        {marker.visibility === 'private' && <Badge label="Private" tone="warning" icon={Lock} />}
      </View>
    </View>
  );
}
