import ListChecks from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { useIsCompact } from '@/hooks/useIsCompact';

export function InListBadge() {
  const isCompact = useIsCompact();
  if (!isCompact) {
    return <Badge label="In list" tone="success" />;
  }
  return (
    <View role="img" aria-label="In list">
      <Icon icon={ListChecks} color="accent" />
    </View>
  );
}
