import { Text, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { MarkerVisibility } from '@/types/Models';

const OPTIONS = [
  { value: 'public', label: 'Public' },
  { value: 'private', label: 'Private' },
] as const;

interface VisibilityFieldProps {
  visibility: MarkerVisibility;
  onChange(visibility: MarkerVisibility): void;
}

export function VisibilityField({ visibility, onChange }: VisibilityFieldProps) {
  return (
    <View>
      <SectionLabel label="Visibility" />
      <SegmentedControl
        label="Visibility"
        options={OPTIONS}
        value={visibility}
        onChange={onChange}
      />
      <Text className="pt-1.5 text-xs text-content-muted">
        Private markers are left out of sharing, exports and printing.
      </Text>
    </View>
  );
}
