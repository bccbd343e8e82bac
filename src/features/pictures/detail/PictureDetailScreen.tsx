import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { PictureDetail } from '@/features/pictures/detail/PictureDetail';
import { usePictureWindow } from '@/features/pictures/detail/usePictureWindow';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { ScreenProps } from '@/types/Routes';

export function PictureDetailScreen({ route }: ScreenProps<'PictureDetail'>) {
  const { pictureId, filter, sortOrder = 'date', tileFrame } = route.params;
  const { pictureWindow, showPictureAt } = usePictureWindow({ filter, sortOrder }, pictureId);
  useLeaveWhenDeleted(pictureWindow === null);

  return (
    <ThemeProvider colorScheme="dark">
      <Screen className="bg-black">
        {pictureWindow ? (
          <PictureDetail
            pictureWindow={pictureWindow}
            tileFrame={tileFrame}
            onIndexChange={showPictureAt}
          />
        ) : (
          <NavigationBar />
        )}
      </Screen>
    </ThemeProvider>
  );
}
