import { create } from 'zustand';
import type { SecureStore } from '../platform/secureStore/SecureStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const THEME_PREFERENCE_KEY = 'themePreference';

/** The preference belongs to the phone, not to an account. It is null until it has been read. */
export const useThemePreferenceStore = create<{ preference: ThemePreference | null }>(() => ({
  preference: null,
}));

export async function loadThemePreference(secureStore: SecureStore): Promise<void> {
  const storedValue = await secureStore.getItem(THEME_PREFERENCE_KEY).catch(() => null);
  const preference = THEME_PREFERENCES.find((candidate) => candidate === storedValue) ?? 'system';
  useThemePreferenceStore.setState({ preference });
}

export async function saveThemePreference(
  secureStore: SecureStore,
  preference: ThemePreference,
): Promise<void> {
  await secureStore.setItem(THEME_PREFERENCE_KEY, preference);
  useThemePreferenceStore.setState({ preference });
}
