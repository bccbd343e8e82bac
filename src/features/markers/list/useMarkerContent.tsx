// TODO: implement.
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { ListDetailContent } from '@/features/lists/detail/ListDetailContent';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';

/** The marker side of List Detail. `isActive` is false while the plant side is shown. */
export function useMarkerContent(
  _list: PlantListDetails,
  _isActive: boolean
): ListDetailContent<{ id: string }> {
  return {
    rows: [],
    hasNextPage: false,
    loadNextPage: () => undefined,
    renderRow: () => <View />,
    controls: null,
    emptyState: null,
    addAction: { icon: Plus, label: 'Add marker', onPress: () => undefined },
  };
}
