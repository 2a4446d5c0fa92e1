import type { ScreenComponents } from '../../navigation/routeTypes';
import { AcceptInviteScreen } from './AcceptInviteScreen';
import { NewProfileScreen } from './NewProfileScreen';
import { ProfilePickerScreen } from './ProfilePickerScreen';

export type ProfilesParams = Record<'ProfilePicker' | 'NewProfile' | 'AcceptInvite', undefined>;

export const profilesScreens: ScreenComponents<ProfilesParams> = {
  ProfilePicker: ProfilePickerScreen,
  NewProfile: NewProfileScreen,
  AcceptInvite: AcceptInviteScreen,
};
