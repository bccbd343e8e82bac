import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sprout from 'lucide-react-native/icons/sprout';
import { Text, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { useIsCompact } from '@/hooks/useIsCompact';
import { formatQuotaUsage, type QuotaStatus } from '@/systems/purchases/Quota';
import { mergeClassNames } from '@/utils/mergeClassNames';

export function PurchaseStatusCard({ quota }: { quota: QuotaStatus }) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { icon, title, detail } = quota.isUnlocked
    ? { icon: BadgeCheck, title: 'Unlimited lists', detail: 'Purchased. Thank you!' }
    : { icon: Sprout, title: 'Free', detail: formatQuotaUsage(quota) };

  return (
    <View
      className={mergeClassNames(
        'gap-3 rounded-2xl bg-surface-raised p-3.5',
        !isCompact && 'flex-row items-center'
      )}
    >
      <View className="shrink grow flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View accessible className="shrink">
          <Text className="text-base font-semibold text-content">{title}</Text>
          <Text className="text-sm text-content-muted">{detail}</Text>
        </View>
      </View>
      {!quota.isUnlocked && (
        <Button
          label="Upgrade"
          className="min-h-11 px-5"
          onPress={() => navigation.navigate('Upgrade', {})}
        />
      )}
    </View>
  );
}
