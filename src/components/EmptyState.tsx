import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/components/tones';
import { useIsCompact } from '@/hooks/useIsCompact';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  tone?: Tone;
  className?: string;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, tone, className, children }: EmptyStateProps) {
  const isCompact = useIsCompact();
  return (
    <View
      className={mergeClassNames(
        'w-full max-w-md items-center self-center px-8 py-8',
        isCompact && 'py-4',
        className
      )}
    >
      <IconTile
        icon={icon}
        tone={tone}
        iconSize={isCompact ? 28 : 44}
        className={mergeClassNames('rounded-full', isCompact ? 'h-14 w-14' : 'h-24 w-24')}
      />
      <Text role="heading" className="mt-5 text-center text-xl font-semibold text-content">
        {title}
      </Text>
      <Text className="mt-2 text-center text-base text-content-muted">{detail}</Text>
      {children && <View className="mt-5 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
