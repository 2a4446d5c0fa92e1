import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import type { ScreenComponents } from '../../navigation/routeTypes';
import { EditProfileScreen } from './EditProfileScreen';

export type ProfileEditorParams = {
  ProfileEditor: undefined;
  LimitsAndUnits: { effectiveFrom: LocalDate } | undefined;
};

export const profileEditorScreens: ScreenComponents<ProfileEditorParams> = {
  ProfileEditor: EditProfileScreen,
  LimitsAndUnits: EditProfileScreen,
};
