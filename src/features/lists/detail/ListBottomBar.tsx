import Camera from 'lucide-react-native/icons/camera';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { type IconAction, IconButton } from '@/components/IconButton';
import { useCamera } from '@/features/pictures/capture/useCamera';
import { useIsCompact } from '@/hooks/useIsCompact';

interface ListBottomBarProps {
  listId: string;
  addAction: IconAction;
}

export function ListBottomBar({ listId, addAction }: ListBottomBarProps) {
  const isCompact = useIsCompact();
  const openCamera = useCamera({ listId });
  return (
    <BottomBar>
      <Button label="Camera" icon={Camera} onPress={openCamera} className="flex-1" />
      {isCompact ? (
        <IconButton {...addAction} className="h-[52px] w-[52px]" />
      ) : (
        <Button {...addAction} variant="secondary" />
      )}
    </BottomBar>
  );
}
