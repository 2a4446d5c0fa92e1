import type { ScreenComponents } from '../../navigation/routeTypes';
import { EditProfileScreen } from './EditProfileScreen';

export type ProfileEditorParams = Record<'ProfileEditor' | 'LimitsAndUnits', undefined>;

export const profileEditorScreens: ScreenComponents<ProfileEditorParams> = {
  ProfileEditor: EditProfileScreen,
  LimitsAndUnits: EditProfileScreen,
};
