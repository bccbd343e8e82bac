import { Motion } from '@legendapp/motion';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import { ScrollView, Text, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SheetHandle } from '@/components/overlays/SheetHandle';
import { PlantLinks } from '@/features/dictionary/links/PlantLinks';
import { MarkerImage } from '@/features/markers/MarkerImage';
import { MarkerSummary } from '@/features/markers/MarkerSummary';
import { useFixLabel } from '@/features/markers/useFixLabel';
import { useOpenInMaps } from '@/features/markers/useOpenInMaps';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { MarkerDetails } from '@/systems/markers/MarkerQueries';
import { useSpringTransition } from '@/theme/useSpringTransition';
import { joinDetails } from '@/utils/formatText';

const MAX_HEIGHT_RATIO = 0.5;

interface MarkerCardProps {
  marker: MarkerDetails;
  onClose(): void;
  onHeightChange(height: number): void;
}

export function MarkerCard({ marker, onClose, onHeightChange }: MarkerCardProps) {
  const navigation = useNavigation();
  const transition = useSpringTransition();
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_RATIO;
  const isCompact = useIsCompact();
  const openInMaps = useOpenInMaps();
  const locationDetails = joinDetails(marker.placeLabel, useFixLabel(marker));
  const { id: markerId, listId, notes, scientificName } = marker;
  const mapsAction = { icon: MapIcon, label: 'Open in maps', onPress: () => openInMaps(marker) };

  return (
    <Motion.View
      initial={{ y: maxHeight }}
      animate={{ y: 0 }}
      transition={transition}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}
    >
      <View
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        className="w-full max-w-xl self-center rounded-t-3xl border border-b-0 border-outline bg-surface"
        style={{ maxHeight, boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.2)' }}
      >
        <SheetHandle onSwipeDown={onClose} />
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-4">
          <View className="flex-row items-center gap-3">
            {!isCompact && (
              <MarkerImage kind={marker.kind} pictureFilePath={marker.pictureFilePath} />
            )}
            <MarkerSummary marker={marker} />
            <IconButton
              icon={Pencil}
              label="Edit"
              onPress={() => navigation.navigate('MarkerEditor', { listId, markerId })}
            />
          </View>
          {locationDetails !== '' && (
            <Text className="text-sm text-content-muted">{locationDetails}</Text>
          )}
          {notes !== null && (
            <Text numberOfLines={2} className="text-sm text-content">
              {notes}
            </Text>
          )}
          {scientificName !== null && (
            <View className="-my-1">
              <PlantLinks scientificName={scientificName} />
            </View>
          )}
        </ScrollView>
        <BottomBar className="border-t-0 pt-3">
          <Button
            label="Find again"
            icon={Navigation}
            onPress={() => navigation.navigate('FindAgain', { markerId })}
            className="flex-1"
          />
          {isCompact ? (
            <IconButton {...mapsAction} className="h-[52px] w-[52px]" />
          ) : (
            <Button {...mapsAction} variant="secondary" className="flex-1" />
          )}
        </BottomBar>
      </View>
    </Motion.View>
  );
}
