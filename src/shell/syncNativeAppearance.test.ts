import { Appearance } from 'react-native';
import { useThemePreferenceStore } from '../state/themePreference';
import { syncNativeAppearance } from './syncNativeAppearance';

beforeAll(syncNativeAppearance);

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the preference %s as the color scheme %s', (preference, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  useThemePreferenceStore.setState({ preference });

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});
