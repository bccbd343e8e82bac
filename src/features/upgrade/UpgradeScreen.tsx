import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/BackButton';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { PictureMosaic } from '@/features/upgrade/PictureMosaic';
import { PurchaseControls } from '@/features/upgrade/PurchaseControls';
import { UpgradeOffer } from '@/features/upgrade/UpgradeOffer';
import { useLeaveWhenUnlocked } from '@/features/upgrade/useLeaveWhenUnlocked';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getQuotaStatus } from '@/systems/purchases/Quota';
import type { ScreenProps } from '@/types/Routes';

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>) {
  const insets = useSafeAreaInsets();
  const quota = useDatabaseQuery(getQuotaStatus);
  useLeaveWhenUnlocked(quota?.isUnlocked ?? false, route.params);

  if (!quota) {
    return <Screen />;
  }
  return (
    <View className="flex-1 bg-surface">
      <View
        pointerEvents="box-none"
        className="absolute left-0 right-0 z-10"
        style={{ top: insets.top }}
      >
        <NavigationBar leading={<BackButton kind="close" variant="overlay" />} />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <PictureMosaic />
        <UpgradeOffer createdFreeLists={quota.createdFreeLists} />
      </ScrollView>
      <PurchaseControls />
    </View>
  );
}
