import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import { Icon } from '@/components/Icon';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { MenuRow } from '@/components/menus/MenuRow';
import { Screen } from '@/components/Screen';
import { TitleText } from '@/components/TitleText';
import { useBackupItems } from '@/features/settings/backup/useBackupItems';
import { DisplaySection } from '@/features/settings/DisplaySection';
import { PurchaseStatusCard } from '@/features/settings/PurchaseStatusCard';
import { RestorePurchaseRow } from '@/features/settings/RestorePurchaseRow';
import { SettingsPage } from '@/features/settings/SettingsPage';
import { SettingsSection } from '@/features/settings/SettingsSection';
import { StorageRow } from '@/features/settings/StorageRow';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getQuotaStatus } from '@/systems/purchases/Quota';
import type { ScreenProps } from '@/types/Routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const quota = useDatabaseQuery(getQuotaStatus);
  const backupItems = useBackupItems();
  const chevron = <Icon icon={ChevronRight} color="content-muted" size={18} />;

  if (!quota) {
    return <Screen />;
  }
  return (
    <SettingsPage>
      <TitleText>Settings</TitleText>
      <PurchaseStatusCard quota={quota} />
      <DisplaySection />
      <SettingsSection label="Your data">
        {backupItems.map((item) => (
          <MenuRow key={item.label} {...item} trailing={item.value === undefined && chevron} />
        ))}
        <StorageRow />
      </SettingsSection>
      <MenuGroup>
        <RestorePurchaseRow />
        <MenuRow
          icon={Info}
          label="About Florula"
          trailing={chevron}
          onPress={() => navigation.navigate('About')}
        />
      </MenuGroup>
    </SettingsPage>
  );
}
