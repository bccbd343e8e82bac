import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { PictureInfo } from '@/features/pictures/PictureInfo';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { useServices } from '@/hooks/useRuntime';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';
import { getPictureDetails } from '@/systems/pictures/PictureQueries';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { ScreenProps } from '@/types/Routes';

export function PictureDetailScreen({ route }: ScreenProps<'PictureDetail'>) {
  const { files } = useServices();
  const insets = useSafeAreaInsets();
  const picture = useDatabaseQuery(getPictureDetails, route.params.pictureId);
  useLeaveWhenDeleted(picture === null);

  return (
    <ThemeProvider colorScheme="dark">
      <Screen className="bg-black">
        <NavigationBar />
        {picture && (
          <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
            <Image
              aria-label={picture.scientificName ?? 'Unlabelled picture'}
              source={{ uri: files.getFileUri(getOriginalPath(files, picture.filePath)) }}
              resizeMode="contain"
              className="flex-1"
            />
            <PictureInfo picture={picture} />
          </View>
        )}
      </Screen>
    </ThemeProvider>
  );
}
