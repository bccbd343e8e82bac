import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { RootStack } from '@/navigation/RootStack';
import { type ColorScheme, palettes } from '@/theme/palettes';
import { useActiveColorScheme } from '@/theme/ThemeProvider';

/** React Navigation paints this background behind screens during transitions. */
function createNavigationTheme(colorScheme: ColorScheme): Theme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palettes[colorScheme].surface },
  };
}

export function AppNavigation() {
  const theme = createNavigationTheme(useActiveColorScheme());
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <RootStack />
      </OverlayHost>
    </NavigationContainer>
  );
}
