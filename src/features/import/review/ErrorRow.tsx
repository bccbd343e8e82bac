import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Text, View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { ReviewRow } from '@/features/import/review/ReviewRow';
import type { DraftError } from '@/systems/import/ImportDraft';

export function ErrorRow({ error }: { error: DraftError }) {
  return (
    <ReviewRow scientificName={error.scientificName}>
      <IconTile icon={CircleAlert} tone="danger" />
      <View className="flex-1">
        <Text numberOfLines={2} className="text-base font-medium leading-5 text-content">
          Row {error.row}
          {error.scientificName !== undefined && (
            <Text className="italic"> · {error.scientificName}</Text>
          )}
        </Text>
        <Text className="text-sm text-content-muted">{error.message}</Text>
      </View>
    </ReviewRow>
  );
}
