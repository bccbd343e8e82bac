import Plus from 'lucide-react-native/icons/plus';
import { Pressable, Text } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { formatQuotaUsage, type QuotaStatus } from '@/systems/purchases/Quota';

interface NewListRowProps {
  quota: QuotaStatus;
  onPress(): void;
}

export function NewListRow({ quota, onPress }: NewListRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="mx-4 mb-3 min-h-[52px] flex-row flex-wrap content-center items-center gap-2 rounded-2xl bg-surface-raised px-3.5 py-2 active:opacity-70"
    >
      <Icon icon={Plus} color="accent" size={22} />
      <Text className="grow text-base font-semibold text-accent">New list</Text>
      {!quota.isUnlocked && (
        <Badge label={formatQuotaUsage(quota)} tone="neutral" className="bg-outline" />
      )}
    </Pressable>
  );
}
