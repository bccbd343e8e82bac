import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ErrorScreen } from '@/components/ErrorScreen';
import { useEntitlementSync } from '@/features/upgrade/useEntitlementSync';
import { RuntimeContext } from '@/hooks/useRuntime';
import { useStartup } from '@/hooks/useStartup';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { Services } from '@/types/Services';

/** The entry point provides `services` and, around this component, the safe area. */
export function App({ services }: { services: Services }) {
  const { runtime, failure, retryStartup } = useStartup(services);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useValue(() => runtime?.settings$.appearance.get() ?? 'system');
  useEntitlementSync(runtime);

  useEffect(() => {
    services.setAppearance(appearance);
  }, [appearance, services]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider colorScheme={appearance === 'system' ? systemColorScheme : appearance}>
        <View className="flex-1 bg-surface">
          {failure && <ErrorScreen error={failure.error} onRetry={retryStartup} />}
          {runtime && (
            <RuntimeContext value={runtime}>
              <ErrorBoundary>
                <AppNavigation />
              </ErrorBoundary>
            </RuntimeContext>
          )}
        </View>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
