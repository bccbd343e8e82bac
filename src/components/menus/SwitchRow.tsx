import { Motion } from '@legendapp/motion';
import { View } from 'react-native';
import { type MenuItem, MenuRow } from '@/components/menus/MenuRow';
import { useSpringTransition } from '@/theme/useSpringTransition';
import { mergeClassNames } from '@/utils/mergeClassNames';

const THUMB_OFFSET = 20;

interface SwitchRowProps extends Pick<MenuItem, 'label' | 'icon' | 'detail'> {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A menu row that is one switch: a tap anywhere on it toggles the value. */
export function SwitchRow({ isChecked, onChange, ...item }: SwitchRowProps) {
  const transition = useSpringTransition();
  const track = (
    <View
      className={mergeClassNames(
        'w-[50px] items-start rounded-full bg-content-muted p-[3px]',
        isChecked && 'bg-accent'
      )}
    >
      <Motion.View animate={{ x: isChecked ? THUMB_OFFSET : 0 }} transition={transition}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Motion.View>
    </View>
  );
  return (
    <MenuRow
      {...item}
      role="switch"
      isChecked={isChecked}
      trailing={track}
      onPress={() => onChange(!isChecked)}
    />
  );
}
