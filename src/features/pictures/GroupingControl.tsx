import { View } from 'react-native';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { SortOrder } from '@/types/Models';

const OPTIONS = [
  { value: 'date', label: 'By date' },
  { value: 'name', label: 'By plant' },
] as const;

interface GroupingControlProps {
  sortOrder: SortOrder;
  onChange(sortOrder: SortOrder): void;
}

export function GroupingControl({ sortOrder, onChange }: GroupingControlProps) {
  return (
    <View className="px-4 pb-1">
      <SegmentedControl
        label="Group pictures"
        options={OPTIONS}
        value={sortOrder}
        onChange={onChange}
      />
    </View>
  );
}
