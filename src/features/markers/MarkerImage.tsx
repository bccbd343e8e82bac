import { IconTile } from '@/components/IconTile';
import { Thumbnail } from '@/components/Thumbnail';
import { MARKER_KINDS } from '@/features/markers/markerKinds';
import type { MarkerDetails } from '@/systems/markers/MarkerQueries';

/** A marker's picture, or else the icon of its kind. */
export function MarkerImage({
  kind,
  pictureFilePath,
}: Pick<MarkerDetails, 'kind' | 'pictureFilePath'>) {
  if (pictureFilePath === null) {
    return (
      <IconTile icon={MARKER_KINDS[kind].icon} iconSize={28} className="h-16 w-16 rounded-lg" />
    );
  }
  return <Thumbnail filePath={pictureFilePath} className="h-16 w-16" />;
}
