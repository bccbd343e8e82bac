import { useValue } from '@legendapp/state/react';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { SwitchRow } from '@/components/menus/SwitchRow';
import { ChoiceRow } from '@/features/settings/ChoiceRow';
import { SettingsSection } from '@/features/settings/SettingsSection';
import { useSettings } from '@/hooks/useRuntime';

const SORT_OPTIONS = [
  { value: 'name', label: 'By name', detail: 'Scientific name, A to Z' },
  { value: 'date', label: 'By date', detail: 'Newest picture first' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', detail: 'Follows this phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const UNIT_OPTIONS = [
  { value: 'metres', label: 'Metres' },
  { value: 'feet', label: 'Feet' },
] as const;

export function DisplaySection() {
  const settings$ = useSettings();
  const defaultSortOrder = useValue(settings$.defaultSortOrder);
  const appearance = useValue(settings$.appearance);
  const distanceUnit = useValue(settings$.distanceUnit);
  const isGpsAccuracyShown = useValue(settings$.isGpsAccuracyShown);

  return (
    <SettingsSection label="Display">
      <ChoiceRow
        icon={ArrowDownAZ}
        label="Default sort"
        options={SORT_OPTIONS}
        value={defaultSortOrder}
        onChange={(value) => settings$.defaultSortOrder.set(value)}
      />
      <ChoiceRow
        icon={SunMoon}
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => settings$.appearance.set(value)}
      />
      <ChoiceRow
        icon={Ruler}
        label="Distances"
        options={UNIT_OPTIONS}
        value={distanceUnit}
        onChange={(value) => settings$.distanceUnit.set(value)}
      />
      <SwitchRow
        icon={LocateFixed}
        label="Show GPS accuracy"
        isChecked={isGpsAccuracyShown}
        onChange={(isChecked) => settings$.isGpsAccuracyShown.set(isChecked)}
      />
    </SettingsSection>
  );
}
