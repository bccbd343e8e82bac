import type { LucideIcon } from 'lucide-react-native';
import { Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { TONES, type Tone } from '@/components/tones';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
}

/** One line of secondary text after a small icon. */
export function IconLabel({ icon, label, tone = 'neutral' }: IconLabelProps) {
  const { color, textClassName } = TONES[tone];
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} color={color} size={16} />
      <Text className={mergeClassNames('shrink text-sm', textClassName)}>{label}</Text>
    </View>
  );
}
