import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { MarkerSummary } from '@/features/markers/MarkerSummary';
import { MARKER_KINDS } from '@/features/markers/markerKinds';
import type { MarkerDetails } from '@/systems/markers/MarkerQueries';

interface MarkerRowProps {
  marker: MarkerDetails;
  onPress(): void;
  onLongPress?(): void;
  /** When given, the row is a checkbox rather than a button. */
  isSelected?: boolean;
}

export function MarkerRow({ marker, onPress, onLongPress, isSelected }: MarkerRowProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      className="flex-row items-center gap-3 px-4 py-2 active:opacity-60"
    >
      <IconTile icon={MARKER_KINDS[marker.kind].icon} />
      <MarkerSummary marker={marker} />
      {isSelected === true && <Icon icon={CircleCheck} color="accent" size={24} />}
      {isSelected === false && <Icon icon={Circle} color="content-muted" size={24} />}
    </Pressable>
  );
}
