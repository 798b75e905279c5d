import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import palettes from './palettes.json';

export type ThemeName = keyof typeof palettes;
export type ThemePreference = ThemeName | 'system';
export type ThemeColors = (typeof palettes)[ThemeName];
export type ColorToken = keyof ThemeColors;

/** Converts `#rrggbb` to the `r g b` form that Tailwind's opacity modifiers need. */
function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createThemeVariables(colors: ThemeColors) {
  const entries = Object.entries(colors).map(
    ([token, hexColor]) => [`--color-${token}`, toRgbChannels(hexColor)] as const,
  );
  return vars(Object.fromEntries(entries));
}

const THEME_VARIABLES = {
  dark: createThemeVariables(palettes.dark),
  light: createThemeVariables(palettes.light),
};

const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

/** Returns the active theme's colours, for props that take no class (icons, SVG, navigators). */
export function useThemeColors(): ThemeColors {
  return palettes[useThemeName()];
}

/** Sets the theme variables on a full-size view. Each modal is a separate root and needs its own. */
export function ThemeScope({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={THEME_VARIABLES[useThemeName()]}>
      {children}
    </View>
  );
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = preference === 'system' ? systemThemeName : preference;

  return (
    <ThemeContext.Provider value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext.Provider>
  );
}
