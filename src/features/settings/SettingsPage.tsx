import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

/** A scrolling column of sections below a Back button. */
export function SettingsPage({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <NavigationBar />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View className="gap-4 px-4 pb-4">{children}</View>
      </ScrollView>
    </Screen>
  );
}
