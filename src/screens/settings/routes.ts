import type { ScreenComponents } from '../../navigation/routeTypes';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsScreens: Partial<ScreenComponents<SettingsParams>> = {};
