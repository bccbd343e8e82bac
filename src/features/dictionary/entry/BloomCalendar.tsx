import { View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { MonthTile } from '@/features/dictionary/entry/MonthTile';
import { formatMonth, MONTHS } from '@/utils/months';

export function BloomCalendar({ bloomMonths }: { bloomMonths: number[] }) {
  return (
    <View accessible role="img" aria-label={`Blooms in ${bloomMonths.map(formatMonth).join(', ')}`}>
      <SectionLabel label="Blooms" />
      <View className="flex-row gap-[3px]">
        {MONTHS.map((month) => (
          <MonthTile
            key={month}
            label={formatMonth(month).charAt(0)}
            isSelected={bloomMonths.includes(month)}
            className="min-h-7 flex-1 rounded-md"
          />
        ))}
      </View>
    </View>
  );
}
