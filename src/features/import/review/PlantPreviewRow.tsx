import { Text, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { ReviewRow } from '@/features/import/review/ReviewRow';
import type { PlantPreview } from '@/systems/import/DraftPreview';
import { formatExcerpt } from '@/systems/import/table/CellExcerpts';
import { formatCount, joinDetails } from '@/utils/formatText';

export function PlantPreviewRow({ plant }: { plant: PlantPreview }) {
  const { entry, notes, markerCount, isNew } = plant;
  const detail = joinDetails(
    entry.commonNames.join(', '),
    entry.family,
    markerCount > 0 && formatCount(markerCount, 'location'),
    notes && formatExcerpt(notes)
  );
  return (
    <ReviewRow scientificName={entry.scientificName}>
      <View className="flex-1">
        <Text numberOfLines={3} className="text-base font-medium italic leading-5 text-content">
          {entry.scientificName}
        </Text>
        {detail !== '' && (
          <Text numberOfLines={2} className="text-sm text-content-muted">
            {detail}
          </Text>
        )}
      </View>
      <Badge label={isNew ? 'New' : 'Known'} tone={isNew ? 'success' : 'neutral'} />
    </ReviewRow>
  );
}
