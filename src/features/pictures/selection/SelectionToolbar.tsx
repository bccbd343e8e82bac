import { useValue } from '@legendapp/state/react';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomBar } from '@/components/BottomBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import type { PictureSelection } from '@/features/pictures/selection/PictureSelection';
import { type PictureAction, usePictureActions } from '@/features/pictures/usePictureActions';
import { useAction } from '@/hooks/useAction';

interface SelectionToolbarProps {
  selection: PictureSelection;
  /** The list that all of the screen's pictures are in. */
  listId?: string;
  /** For a tab screen, where the tab bar has the bottom edge. */
  isFloating?: boolean;
  /** The screen's main action outside selection mode. */
  children?: ReactNode;
}

export function SelectionToolbar({
  selection,
  listId,
  isFloating = false,
  children,
}: SelectionToolbarProps) {
  const isActive = useValue(selection.isActive);
  const isEmpty = useValue(() => selection.getSelectedIds().size === 0);
  const { requestLabel, requestMove, requestDeletion } = usePictureActions(listId);

  const applyAction = useAction(async (action: PictureAction) => {
    const isApplied = await action([...selection.getSelectedIds()]);
    if (isApplied) {
      selection.endSelection();
    }
  });

  if (!isActive) {
    return children;
  }
  const buttons = (
    <>
      <ToolbarButton
        icon={Tag}
        label="Label"
        isDisabled={isEmpty}
        onPress={() => applyAction(requestLabel)}
      />
      <ToolbarButton
        icon={FolderInput}
        label="Move to list"
        isDisabled={isEmpty}
        onPress={() => applyAction(requestMove)}
      />
      <ToolbarButton
        icon={Trash}
        label="Delete"
        isDestructive
        isDisabled={isEmpty}
        onPress={() => applyAction(requestDeletion)}
      />
    </>
  );
  if (!isFloating) {
    return <BottomBar>{buttons}</BottomBar>;
  }
  return (
    <View
      className="absolute bottom-3 left-6 right-6 flex-row rounded-full border border-outline bg-surface-raised px-2 py-2.5"
      style={{ boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)' }}
    >
      {buttons}
    </View>
  );
}
