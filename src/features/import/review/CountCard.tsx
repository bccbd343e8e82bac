import { Text, View } from 'react-native';
import { formatNumber } from '@/utils/formatText';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface CountCardProps {
  count: number;
  label: string;
  countClassName?: string;
}

export function CountCard({ count, label, countClassName }: CountCardProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatNumber(count)} ${label}`}
      className="min-w-[28%] grow rounded-2xl bg-surface-raised px-3 py-2.5"
    >
      <Text className={mergeClassNames('text-2xl font-semibold text-content', countClassName)}>
        {formatNumber(count)}
      </Text>
      <Text className="text-xs text-content-muted">{label}</Text>
    </View>
  );
}
