import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import type { EntryFormControl } from '@/features/dictionary/editor/entryFormSchema';
import { MonthTile } from '@/features/dictionary/entry/MonthTile';
import { formatMonth, MONTHS } from '@/utils/months';

export function BloomMonthPicker({ control }: { control: EntryFormControl }) {
  const { field } = useController({ control, name: 'bloomMonths' });
  const selectedMonths = new Set(field.value);

  function toggleMonth(toggledMonth: number) {
    field.onChange(
      MONTHS.filter((month) => selectedMonths.has(month) !== (month === toggledMonth))
    );
  }

  return (
    <View>
      <SectionLabel label="Blooms" />
      <View role="group" aria-label="Blooms" className="-m-0.5 flex-row flex-wrap">
        {MONTHS.map((month) => (
          <Pressable
            key={month}
            role="checkbox"
            aria-label={formatMonth(month)}
            aria-checked={selectedMonths.has(month)}
            onPress={() => toggleMonth(month)}
            className="w-[16%] grow p-0.5 active:opacity-70"
          >
            <MonthTile
              label={formatMonth(month).slice(0, 3)}
              isSelected={selectedMonths.has(month)}
              className="min-h-11 rounded-xl"
            />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
