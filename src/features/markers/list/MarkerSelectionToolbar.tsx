import { useValue } from '@legendapp/state/react';
import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { useSelectionActions } from '@/features/markers/list/useSelectionActions';
import type { Selection } from '@/hooks/createSelection';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { formatNumber } from '@/utils/formatText';

interface MarkerSelectionToolbarProps {
  list: PlantListDetails;
  selection: Selection;
}

export function MarkerSelectionToolbar({ list, selection }: MarkerSelectionToolbarProps) {
  const actions = useSelectionActions(list.id, selection);
  const selectedCount = useValue(() => selection.getSelectedIds().size);
  useHardwareBack(useIsFocused(), selection.endSelection);

  const scopeAction =
    selectedCount === list.markerCount
      ? { label: 'None', onPress: selection.startSelection }
      : { label: 'All', onPress: actions.selectAllMarkers };
  const buttons = [
    { icon: Lock, label: 'Make private', onPress: actions.makeSelectionPrivate },
    { icon: LockOpen, label: 'Make public', onPress: actions.makeSelectionPublic },
    { icon: Trash, label: 'Delete', onPress: actions.deleteSelection, isDestructive: true },
  ];

  return (
    <View className="border-t border-outline">
      <NavigationBar
        title={`${formatNumber(selectedCount)} selected`}
        leading={<IconButton icon={X} label="Stop selecting" onPress={selection.endSelection} />}
        trailing={<Button {...scopeAction} variant="text" />}
      />
      <BottomBar className="border-t-0 pt-1">
        {buttons.map((button) => (
          <ToolbarButton key={button.label} {...button} isDisabled={selectedCount === 0} />
        ))}
      </BottomBar>
    </View>
  );
}
