import type { ScreenComponents } from '../../navigation/routeTypes';

export type ProfilesParams = {
  ProfilePicker: undefined;
  ProfileEditor: { profileId?: string } | undefined;
};

export const profilesScreens: Partial<ScreenComponents<ProfilesParams>> = {};
