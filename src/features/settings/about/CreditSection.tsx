import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Icon } from '@/components/Icon';
import { MenuRow } from '@/components/menus/MenuRow';
import type { Credit } from '@/features/settings/about/credits';
import { SettingsSection } from '@/features/settings/SettingsSection';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';

export function CreditSection({ label, credits }: { label: string; credits: Credit[] }) {
  const { services, overlays } = useRuntime();

  const openWebsite = useAction(async (url: string) => {
    if (!services.network.isOnline()) {
      const detail = 'Connect to the internet to open this page.';
      overlays.showBanner({ tone: 'warning', icon: WifiOff, title: 'Offline', detail });
      return;
    }
    await services.links.openUrl(url);
  });

  return (
    <SettingsSection label={label}>
      {credits.map(({ name, detail, url }) => (
        <MenuRow
          key={name}
          label={name}
          detail={detail}
          trailing={<Icon icon={ExternalLink} color="content-muted" size={18} />}
          onPress={() => openWebsite(url)}
        />
      ))}
    </SettingsSection>
  );
}
