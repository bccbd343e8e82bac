import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, Text } from 'react-native';
import { Icon } from '@/components/Icon';
import { TONES, type ToneStyle } from '@/components/tones';
import { usePalette } from '@/theme/ThemeProvider';
import { mergeClassNames } from '@/utils/mergeClassNames';

const VARIANTS = {
  primary: {
    backgroundClassName: 'bg-accent',
    textClassName: 'text-on-accent',
    color: 'on-accent',
  },
  secondary: { ...TONES.neutral, textClassName: 'text-content', color: 'content' },
  danger: TONES.danger,
  text: { ...TONES.success, backgroundClassName: 'min-h-11 min-w-11 px-0' },
} satisfies Record<string, ToneStyle>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const { backgroundClassName, textClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-full px-4 py-2 active:opacity-70',
        backgroundClassName,
        isDisabled && 'opacity-40',
        className
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} />}
      <Text
        className={mergeClassNames('shrink text-center text-base font-semibold', textClassName)}
      >
        {label}
      </Text>
    </Pressable>
  );
}
