import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { type ColorScheme, type Palette, palettes } from '@/theme/palettes';

const CSS_VARIABLES = { dark: vars(palettes.dark), light: vars(palettes.light) };

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Sets the colour tokens for its subtree. Nest one to fix a screen to a single scheme. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1" style={CSS_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Colour values for props that accept no class name. */
export function usePalette(): Palette {
  return palettes[useActiveColorScheme()];
}
