import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** Names of subspecies and varieties differ only at their end. */
const MAX_TITLE_LINE_COUNT = 4;

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
  className?: string;
  titleClassName?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  className,
  titleClassName,
}: ListRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center gap-3 px-4 py-1.5 active:opacity-60',
        className
      )}
    >
      {leading}
      <View className="flex-1">
        <Text
          numberOfLines={MAX_TITLE_LINE_COUNT}
          className={mergeClassNames(
            'text-base font-medium leading-5 text-content',
            titleClassName
          )}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text numberOfLines={2} className="text-sm text-content-muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}
