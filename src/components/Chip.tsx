import type { LucideIcon } from 'lucide-react-native';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useIsCompact } from '@/hooks/useIsCompact';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  /** When given, the chip is one option of a filter rather than a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps) {
  const isCompact = useIsCompact();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
    >
      <View
        className={mergeClassNames(
          'flex-row items-center justify-center gap-1.5 rounded-full bg-surface-raised px-3 py-1.5',
          isCompact && 'px-2',
          isSelected && 'bg-accent-subtle'
        )}
      >
        {icon && <Icon icon={icon} size={16} color={isSelected ? 'accent' : 'content'} />}
        <Text
          className={mergeClassNames(
            'text-sm font-medium text-content',
            isSelected && 'text-accent'
          )}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
