import ImageOff from 'lucide-react-native/icons/image-off';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useServices } from '@/hooks/useRuntime';
import { getThumbnailPath } from '@/systems/pictures/PictureFiles';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface ThumbnailProps {
  /** A `Picture.filePath`. Null shows a plant icon. */
  filePath: string | null;
  className: string;
}

/** Shows a picture's thumbnail, or a placeholder when its file cannot be loaded. */
export function Thumbnail({ filePath, className }: ThumbnailProps) {
  const { files } = useServices();
  // Holds the path rather than a flag, because lists recycle this component.
  const [failedFilePath, setFailedFilePath] = useState<string>();
  const isLoadable = filePath !== null && filePath !== failedFilePath;

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center overflow-hidden rounded-lg bg-surface-raised',
        className
      )}
    >
      {isLoadable ? (
        <Image
          source={{ uri: files.getFileUri(getThumbnailPath(files, filePath)) }}
          resizeMode="cover"
          fadeDuration={0}
          onError={() => setFailedFilePath(filePath)}
          className="h-full w-full"
        />
      ) : (
        <Icon icon={filePath === null ? Sprout : ImageOff} color="content-muted" size={22} />
      )}
    </View>
  );
}
