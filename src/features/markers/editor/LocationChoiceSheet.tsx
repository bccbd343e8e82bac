import { useState } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { MapArea } from '@/features/markers/map/MapArea';
import { createDraftPin } from '@/features/markers/map/mapPins';
import type { Coordinates, MarkerKind } from '@/types/Models';
import type { MapCamera } from '@/types/services/MapView';
import { formatCoordinates } from '@/utils/formatLocation';

const TITLE = 'Choose on the map';

interface LocationChoiceSheetProps {
  kind: MarkerKind;
  camera: MapCamera;
  /** Where the marker is now. */
  coordinates: Coordinates | null;
  onClose(choice?: Coordinates): void;
}

export function LocationChoiceSheet({
  kind,
  camera,
  coordinates,
  onClose,
}: LocationChoiceSheetProps) {
  const [choice, setChoice] = useState<Coordinates>();
  const pinCoordinates = choice ?? coordinates;

  return (
    <View role="dialog" aria-label={TITLE} className="h-[680px] shrink gap-3 px-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" className="text-xl font-semibold text-content">
            {TITLE}
          </Text>
          <Text className="text-sm text-content-muted">
            {choice ? formatCoordinates(choice) : 'Tap where the marker belongs.'}
          </Text>
        </View>
        <Button label="Cancel" variant="text" onPress={onClose} />
      </View>
      <View className="flex-1 overflow-hidden rounded-2xl">
        <MapArea
          label="Map"
          targetCamera={camera}
          pins={pinCoordinates ? [createDraftPin(pinCoordinates, kind)] : []}
          isInteractive
          onPress={setChoice}
        />
      </View>
      <Button label="Use this spot" isDisabled={!choice} onPress={() => onClose(choice)} />
    </View>
  );
}
