import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import type { ChecklistFilter } from '@/systems/lists/ListPlantQueries';
import type { PlantListDetails } from '@/systems/lists/PlantListQueries';
import { formatNumber } from '@/utils/formatText';

interface ChecklistChipsProps {
  list: PlantListDetails;
  value: ChecklistFilter;
  onChange(value: ChecklistFilter): void;
}

export function ChecklistChips({ list, value, onChange }: ChecklistChipsProps) {
  // The total is on the Plants toggle directly above.
  const options = [
    { value: 'all', label: 'All' },
    { value: 'seen', label: `Seen ${formatNumber(list.seenPlantCount)}` },
    { value: 'notYet', label: `Not yet ${formatNumber(list.plantCount - list.seenPlantCount)}` },
  ] as const;
  return (
    <View role="radiogroup" aria-label="Show" className="flex-1 flex-row flex-wrap gap-x-1.5">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
