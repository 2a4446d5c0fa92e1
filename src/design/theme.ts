import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

type ThemeName = 'dark' | 'light';

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

export const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
