import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/Thumbnail';
import { MARKER_KINDS } from '@/features/markers/markerKinds';
import type { MarkerKind } from '@/types/Models';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface MarkerPinProps {
  kind: MarkerKind;
  /** Shown in place of the kind's icon. */
  pictureFilePath?: string | null;
  isSelected?: boolean;
}

export function MarkerPin({ kind, pictureFilePath, isSelected = false }: MarkerPinProps) {
  return (
    <View
      className={mergeClassNames(
        'h-10 w-10 items-center justify-center rounded-full border-2 border-on-picture bg-accent',
        isSelected && 'h-14 w-14 border-[3px] border-content'
      )}
    >
      {pictureFilePath ? (
        <Thumbnail filePath={pictureFilePath} className="h-full w-full rounded-full" />
      ) : (
        <Icon icon={MARKER_KINDS[kind].icon} color="on-accent" size={isSelected ? 26 : 20} />
      )}
    </View>
  );
}
