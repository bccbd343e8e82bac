import { useObservable, useValue } from '@legendapp/state/react';
import Info from 'lucide-react-native/icons/info';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { SwitchRow } from '@/components/menus/SwitchRow';
import { Notice } from '@/components/Notice';
import { ConfirmationSheet } from '@/components/overlays/ConfirmationSheet';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import type { ListDeletionOptions } from '@/systems/lists/PlantLists';
import { formatCount } from '@/utils/formatText';

interface DeleteListSheetProps {
  list: PlantListDetails;
  isUnlocked: boolean;
  /** Receives no options when the user cancels. */
  onClose(options?: ListDeletionOptions): void;
}

function describeDeletion(markerCount: number, pictureCount: number): string {
  const contents = [
    pictureCount > 0 && formatCount(pictureCount, 'picture'),
    markerCount > 0 && formatCount(markerCount, 'marker'),
  ].filter(Boolean);
  const subject = contents.length > 0 ? `the list with its ${contents.join(' and ')}` : 'the list';
  return `This deletes ${subject} for good. Its plants stay in your dictionary.`;
}

export function DeleteListSheet({ list, isUnlocked, onClose }: DeleteListSheetProps) {
  const movePicturesToUnassigned$ = useObservable(true);
  const movePicturesToUnassigned = useValue(movePicturesToUnassigned$);

  return (
    <ConfirmationSheet
      title={`Delete ${list.name}?`}
      detail={describeDeletion(list.markerCount, movePicturesToUnassigned ? 0 : list.pictureCount)}
      confirmLabel="Delete list"
      onConfirm={() => onClose({ movePicturesToUnassigned })}
      onCancel={onClose}
    >
      {list.pictureCount > 0 && (
        <MenuGroup>
          <SwitchRow
            label="Move pictures to Unassigned"
            detail={formatCount(list.pictureCount, 'picture')}
            isChecked={movePicturesToUnassigned}
            onChange={(isChecked) => movePicturesToUnassigned$.set(isChecked)}
          />
        </MenuGroup>
      )}
      {!isUnlocked && (
        <Notice
          tone="warning"
          icon={Info}
          title="Deleting a list does not give you a free list back."
        />
      )}
    </ConfirmationSheet>
  );
}
