import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MARKER_KINDS } from '@/features/markers/markerKinds';
import type { MarkerKind } from '@/types/Models';

const FEATURE_KINDS = ['trailhead', 'parking', 'waypoint', 'other'] as const;

interface KindFieldProps {
  kind: MarkerKind;
  onChange(kind: MarkerKind): void;
}

export function KindField({ kind, onChange }: KindFieldProps) {
  const [featureKind, setFeatureKind] = useState(kind === 'sighting' ? 'waypoint' : kind);

  function selectFeatureKind(selectedKind: typeof featureKind) {
    setFeatureKind(selectedKind);
    onChange(selectedKind);
  }

  return (
    <View>
      <SegmentedControl
        label="Type"
        options={[
          { value: 'sighting', label: MARKER_KINDS.sighting.label },
          { value: featureKind, label: 'Feature' },
        ]}
        value={kind}
        onChange={onChange}
      />
      {kind !== 'sighting' && (
        <View
          role="radiogroup"
          aria-label="Kind of feature"
          className="-mb-2 flex-row flex-wrap gap-x-2 pt-1"
        >
          {FEATURE_KINDS.map((option) => (
            <Chip
              key={option}
              label={MARKER_KINDS[option].label}
              isSelected={option === kind}
              onPress={() => selectFeatureKind(option)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
