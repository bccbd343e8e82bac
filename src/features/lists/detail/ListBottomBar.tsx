import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { type IconAction, IconButton } from '@/components/IconButton';
import { useCamera } from '@/features/pictures/capture/useCamera';
import { usePhotoImport } from '@/features/pictures/transfer/usePhotoImport';
import { useIsCompact } from '@/hooks/useIsCompact';

interface ListBottomBarProps {
  listId: string;
  addAction: IconAction;
}

export function ListBottomBar({ listId, addAction }: ListBottomBarProps) {
  const isCompact = useIsCompact();
  const openCamera = useCamera({ listId });
  const importPhotos = usePhotoImport(listId);
  return (
    <BottomBar>
      <IconButton
        icon={ImagePlus}
        label="Import photos"
        onPress={importPhotos}
        className="h-[52px] w-[52px]"
      />
      <Button label="Camera" icon={Camera} onPress={openCamera} className="flex-1" />
      {isCompact ? (
        <IconButton {...addAction} className="h-[52px] w-[52px]" />
      ) : (
        <Button {...addAction} variant="secondary" />
      )}
    </BottomBar>
  );
}
