import { Text, View } from 'react-native';
import { MarkerList } from '@/features/markers/MarkerList';
import { useOverlays } from '@/hooks/useRuntime';
import type { MarkerFilter } from '@/systems/markers/MarkerQueries';

/** Returns a function that lists markers in a sheet, and resolves with the id of the chosen one. */
export function useMarkerChoice() {
  const { showSheet } = useOverlays();

  return function chooseMarker(title: string, filter: MarkerFilter) {
    return showSheet<string>((closeSheet) => (
      <View role="dialog" aria-label={title} className="h-[400px] shrink">
        <Text role="heading" className="px-4 pb-2 text-xl font-semibold text-content">
          {title}
        </Text>
        <MarkerList filter={filter} onSelect={closeSheet} />
      </View>
    ));
  };
}
