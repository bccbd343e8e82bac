import Sprout from 'lucide-react-native/icons/sprout';
import { Image, View } from 'react-native';
import { PictureGradient } from '@/components/covers/PictureGradient';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/Thumbnail';
import { useServices } from '@/hooks/useRuntime';
import { getOriginalPath } from '@/systems/pictures/PictureFiles';
import { ThemeProvider } from '@/theme/ThemeProvider';

const STATUS_BAR_OPACITIES = [0.5, 0, 0, 0];

interface CoverImageProps {
  /** A `Picture.filePath`. Null shows a tinted tile. */
  filePath: string | null;
  /** A header lies below the status bar, and loads the original over the thumbnail. */
  variant: 'card' | 'header';
}

/** Fills its parent with a picture. Text on it goes in a `CoverCaption`. */
export function CoverImage({ filePath, variant }: CoverImageProps) {
  const { files } = useServices();
  const isHeader = variant === 'header';

  if (filePath === null) {
    return (
      <View aria-hidden className="absolute inset-0">
        <ThemeProvider colorScheme="dark">
          <View className="flex-1 items-end justify-end bg-accent-subtle p-6">
            <View className="opacity-20">
              <Icon icon={Sprout} color="accent" size={104} />
            </View>
          </View>
        </ThemeProvider>
      </View>
    );
  }
  return (
    <View aria-hidden className="absolute inset-0">
      <Thumbnail filePath={filePath} className="h-full w-full rounded-none" />
      {isHeader && (
        <Image
          source={{ uri: files.getFileUri(getOriginalPath(files, filePath)) }}
          resizeMode="cover"
          resizeMethod="resize"
          className="absolute inset-0"
        />
      )}
      {isHeader && <PictureGradient opacities={STATUS_BAR_OPACITIES} />}
    </View>
  );
}
