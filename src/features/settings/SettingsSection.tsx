import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { SectionLabel } from '@/components/SectionLabel';

export function SettingsSection({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View>
      <SectionLabel label={label} />
      <MenuGroup>{children}</MenuGroup>
    </View>
  );
}
