import type { ScreenComponents } from '../../navigation/routeTypes';
import { ChangeNameScreen } from './ChangeNameScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DataCreditsScreen } from './DataCreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DeleteProfileScreen } from './DeleteProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  DataCredits: undefined;
  DeleteAccount: undefined;
  DeleteProfile: { profileId: string; name: string };
};

export const settingsScreens: ScreenComponents<SettingsParams> = {
  Settings: SettingsScreen,
  ChangeName: ChangeNameScreen,
  ChangePassword: ChangePasswordScreen,
  DataCredits: DataCreditsScreen,
  DeleteAccount: DeleteAccountScreen,
  DeleteProfile: DeleteProfileScreen,
};
