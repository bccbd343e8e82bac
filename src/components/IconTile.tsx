import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { TONES, type Tone } from '@/components/tones';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  iconSize?: number;
  className?: string;
}

export function IconTile({ icon, tone = 'success', iconSize = 22, className }: IconTileProps) {
  const { backgroundClassName, color } = TONES[tone];
  return (
    <View
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-xl',
        backgroundClassName,
        className
      )}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </View>
  );
}
