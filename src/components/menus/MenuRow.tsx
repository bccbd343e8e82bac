import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { mergeClassNames } from '@/utils/mergeClassNames';

export interface MenuItem {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  /** A second line below the label. */
  detail?: string;
  /** Text at the trailing edge. */
  value?: string;
  isDestructive?: boolean;
}

interface MenuRowProps extends MenuItem {
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
  trailing?: ReactNode;
}

export function MenuRow({
  label,
  onPress,
  icon,
  detail,
  value,
  isDestructive = false,
  role = 'button',
  isChecked,
  trailing,
}: MenuRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-outline"
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'content'} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            className={mergeClassNames(
              'max-w-full text-base text-content',
              isDestructive && 'text-danger'
            )}
          >
            {label}
          </Text>
          {value !== undefined && <Text className="text-sm text-content-muted">{value}</Text>}
        </View>
        {detail !== undefined && <Text className="text-sm text-content-muted">{detail}</Text>}
      </View>
      {trailing}
    </Pressable>
  );
}
