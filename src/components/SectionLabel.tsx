import { Text } from 'react-native';
import { mergeClassNames } from '@/utils/mergeClassNames';

interface SectionLabelProps {
  label: string;
  className?: string;
}

export function SectionLabel({ label, className }: SectionLabelProps) {
  return (
    <Text className={mergeClassNames('pb-1.5 text-xs font-semibold text-content-muted', className)}>
      {label}
    </Text>
  );
}
