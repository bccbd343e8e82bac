import { useWindowDimensions, View } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import type { LocationFieldsApi } from '@/features/markers/editor/useLocationFields';
import type { MarkerFormApi } from '@/features/markers/editor/useMarkerForm';

/** Fits "-121.70170". With large text, the fields wrap onto two lines. */
const MIN_FIELD_WIDTH = 120;
const AXES = [
  { axis: 'lat', label: 'Latitude' },
  { axis: 'lon', label: 'Longitude' },
] as const;

interface CoordinateFieldsProps {
  form: MarkerFormApi;
  fields: LocationFieldsApi;
}

export function CoordinateFields({ form, fields }: CoordinateFieldsProps) {
  const minWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-2 pt-2">
      {AXES.map(({ axis, label }) => (
        <View key={axis} className="flex-1" style={{ minWidth }}>
          <FormTextField
            control={form.control}
            name={axis}
            label={label}
            // The numeric pads lack letters and, on iOS, a minus sign.
            // Android has no such type and shows its full keyboard.
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            onChangeText={(text) => fields.enterText(axis, text)}
            onBlur={fields.distributePair}
          />
        </View>
      ))}
    </View>
  );
}
