import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useServices } from '@/hooks/useRuntime';
import { getOriginalPath, getThumbnailPath } from '@/systems/pictures/PictureFiles';
import type { PictureSummary } from '@/systems/pictures/PictureQueries';
import { formatPictureLabel } from '@/utils/formatPictureLabel';

/** Phones decode a file at the size of its view. A larger view, scaled down, stays sharp in zoom. */
const DECODE_SCALE = 2.5;
const ORIGINAL_STYLE = {
  width: `${100 * DECODE_SCALE}%`,
  height: `${100 * DECODE_SCALE}%`,
  transform: [{ scale: 1 / DECODE_SCALE }],
} as const;

interface PictureImageProps {
  picture: PictureSummary;
  /** The thumbnail shows alone while this is false, and until the original has been decoded. */
  isOriginalShown: boolean;
}

export function PictureImage({ picture, isOriginalShown }: PictureImageProps) {
  const { files } = useServices();
  const [isMissing, setIsMissing] = useState(false);

  if (isMissing) {
    return (
      <View className="flex-1 items-center justify-center gap-2 bg-surface px-8">
        <Icon icon={ImageOff} color="content-muted" size={40} />
        <Text className="text-center text-base font-semibold text-content">
          Picture file missing
        </Text>
        <Text className="text-center text-sm text-content-muted">Its details are still saved.</Text>
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={formatPictureLabel(picture.scientificName)}
      className="flex-1 items-center justify-center"
    >
      <Image
        source={{ uri: files.getFileUri(getThumbnailPath(files, picture.filePath)) }}
        resizeMode="contain"
        fadeDuration={0}
        className="absolute h-full w-full"
      />
      {isOriginalShown && (
        <Image
          source={{ uri: files.getFileUri(getOriginalPath(files, picture.filePath)) }}
          resizeMode="contain"
          fadeDuration={0}
          onError={() => setIsMissing(true)}
          style={ORIGINAL_STYLE}
        />
      )}
    </View>
  );
}
