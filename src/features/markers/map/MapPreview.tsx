import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useDeferredValue } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { MapUnavailableNotice } from '@/features/markers/map/MapUnavailableNotice';
import { useServices } from '@/hooks/useRuntime';

interface MapPreviewProps {
  label: string;
  onPress(): void;
  /** A map that is not interactive. */
  children: ReactNode;
}

/** A small map that acts as one button, so that dragging over it scrolls the screen. */
export function MapPreview({ label, onPress, children }: MapPreviewProps) {
  const { MapView } = useServices();
  // False in the first render, so the rest of the screen does not wait for the map or its queries.
  const isMapMounted = useDeferredValue(true, false);
  if (!MapView) {
    return <MapUnavailableNotice />;
  }
  return (
    <View className="h-32 overflow-hidden rounded-2xl bg-accent-subtle">
      <View pointerEvents="none" className="flex-1">
        {isMapMounted && children}
      </View>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className="absolute inset-0 items-end p-2 active:bg-black/20"
      >
        <View className="rounded-full bg-surface p-2">
          <Icon icon={Maximize2} size={14} />
        </View>
      </Pressable>
    </View>
  );
}
