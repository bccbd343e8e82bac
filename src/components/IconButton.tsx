import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import type { ColorToken } from '@/theme/palettes';
import { mergeClassNames } from '@/utils/mergeClassNames';

const VARIANTS = {
  raised: { backgroundClassName: 'bg-surface-raised', color: 'content' },
  plain: { backgroundClassName: '', color: 'content-muted' },
  accent: { backgroundClassName: 'bg-accent', color: 'on-accent' },
  overlay: { backgroundClassName: 'bg-black/50', color: 'on-picture' },
} satisfies Record<string, { backgroundClassName: string; color: ColorToken }>;

export interface IconAction {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

interface IconButtonProps extends IconAction {
  variant?: keyof typeof VARIANTS;
  iconSize?: number;
  className?: string;
}

/** A round button. It cannot be built without an accessibility label or below 44 pt. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  iconSize = 22,
  className,
}: IconButtonProps) {
  const { backgroundClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClassNames(
        backgroundClassName,
        className,
        'min-h-11 min-w-11 items-center justify-center rounded-full active:opacity-70'
      )}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Pressable>
  );
}
