import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { THEME_COLORS, ThemeContext } from '../design/theme';
import type { ThemePreference } from '../state/themePreference';

type ThemeProviderProps = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = preference === 'system' ? systemThemeName : preference;

  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[themeName].page);
  }, [themeName]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
