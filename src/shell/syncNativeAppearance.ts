import { Appearance } from 'react-native';
import { useThemePreferenceStore } from '../state/themePreference';

/** Makes system UI, such as date dialogs and the share sheet, follow the theme override. */
export function syncNativeAppearance(): void {
  useThemePreferenceStore.subscribe(({ preference }) => {
    if (preference) Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  });
}
