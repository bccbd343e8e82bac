import type { LucideIcon } from 'lucide-react-native';
import { Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { TONES, type Tone } from '@/components/tones';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone, icon, className }: BadgeProps) {
  const { backgroundClassName, textClassName, color } = TONES[tone];
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-1 rounded-full px-2 py-0.5',
        backgroundClassName,
        className
      )}
    >
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text className={mergeClassNames('shrink text-xs font-semibold', textClassName)}>
        {label}
      </Text>
    </View>
  );
}
