import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { MenuRow } from '@/components/menus/MenuRow';
import { RadioRow } from '@/components/menus/RadioRow';
import { SheetContent } from '@/components/overlays/SheetContent';
import { useAction } from '@/hooks/useAction';
import { useOverlays } from '@/hooks/useRuntime';

interface ChoiceRowProps<Value extends string> {
  icon: LucideIcon;
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the selected option, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const { showSheet } = useOverlays();

  const chooseOption = useAction(async () => {
    const selectedValue = await showSheet<Value>((closeSheet) => (
      <SheetContent title={label}>
        <View role="radiogroup" aria-label={label}>
          <MenuGroup>
            {options.map((option) => (
              <RadioRow
                key={option.value}
                label={option.label}
                detail={option.detail}
                isChecked={option.value === value}
                onPress={() => closeSheet(option.value)}
              />
            ))}
          </MenuGroup>
        </View>
      </SheetContent>
    ));
    if (selectedValue) {
      onChange(selectedValue);
    }
  });

  const selectedOption = options.find((option) => option.value === value);
  return <MenuRow icon={icon} label={label} value={selectedOption?.label} onPress={chooseOption} />;
}
