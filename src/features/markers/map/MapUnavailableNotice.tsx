import MapIcon from 'lucide-react-native/icons/map';
import { Notice } from '@/components/Notice';

/** Shown in place of a map in a build without a Maps key. */
export function MapUnavailableNotice() {
  return (
    <Notice
      tone="neutral"
      icon={MapIcon}
      title="No map in this version"
      detail="Markers, Find again and Open in maps all work without it."
    />
  );
}
