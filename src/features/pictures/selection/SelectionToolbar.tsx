import { useValue } from '@legendapp/state/react';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { BottomBar } from '@/components/BottomBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { type PictureAction, usePictureActions } from '@/features/pictures/usePictureActions';
import type { Selection } from '@/hooks/createSelection';
import { useAction } from '@/hooks/useAction';

interface SelectionToolbarProps {
  selection: Selection;
  /** The list that all of the screen's pictures are in. */
  listId?: string;
  /** The screen's main action outside selection mode. */
  children?: ReactNode;
}

export function SelectionToolbar({ selection, listId, children }: SelectionToolbarProps) {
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
  return (
    <BottomBar>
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
    </BottomBar>
  );
}
