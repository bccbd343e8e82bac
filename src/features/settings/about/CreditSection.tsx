import ExternalLink from 'lucide-react-native/icons/external-link';
import { Icon } from '@/components/Icon';
import { MenuRow } from '@/components/menus/MenuRow';
import type { Credit } from '@/features/settings/about/credits';
import { SettingsSection } from '@/features/settings/SettingsSection';
import { useOpenWebsite } from '@/hooks/useOpenWebsite';

export function CreditSection({ label, credits }: { label: string; credits: Credit[] }) {
  const openWebsite = useOpenWebsite('Connect to the internet to open this page.');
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
