import { Image, Text, View } from 'react-native';
import { TitleText } from '@/components/TitleText';
import appIcon from '@/features/settings/about/appIcon.json';
import { CreditSection } from '@/features/settings/about/CreditSection';
import { DATA_CREDITS, SOFTWARE_CREDITS } from '@/features/settings/about/credits';
import { SettingsPage } from '@/features/settings/SettingsPage';
import { version } from '../../../app.json';

export function AboutScreen() {
  return (
    <SettingsPage>
      <View className="items-center gap-1 px-2 pb-2">
        <Image aria-hidden source={appIcon} className="mb-2 h-24 w-24 rounded-3xl" />
        <TitleText>Florula</TitleText>
        <Text className="text-sm text-content-muted">Version {version}</Text>
        <Text className="mt-2 max-w-md text-center text-base text-content-muted">
          A florula is the flora of one small area. Yours stays on this phone, with no account or
          server behind it, so back it up now and then.
        </Text>
      </View>
      <CreditSection label="Data and icons" credits={DATA_CREDITS} />
      <CreditSection label="Built with" credits={SOFTWARE_CREDITS} />
    </SettingsPage>
  );
}
