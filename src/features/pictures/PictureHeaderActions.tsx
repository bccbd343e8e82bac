import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { IconButton } from '@/components/IconButton';
import { usePhotoImport } from '@/features/pictures/transfer/usePhotoImport';

interface PictureHeaderActionsProps {
  /** The Select button is hidden when this is omitted. */
  onSelect?(): void;
  /** Photos are imported into Unassigned when this is omitted. */
  listId?: string;
}

export function PictureHeaderActions({ onSelect, listId }: PictureHeaderActionsProps) {
  const importPhotos = usePhotoImport(listId);
  return (
    <>
      {onSelect && <IconButton icon={CircleCheck} label="Select pictures" onPress={onSelect} />}
      <IconButton icon={ImagePlus} label="Import photos" onPress={importPhotos} />
    </>
  );
}
