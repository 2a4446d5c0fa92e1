import type { ScreenComponents } from '../../navigation/routeTypes';

export type AuthParams = {
  SignIn: undefined;
  Register: undefined;
};

export const authScreens: Partial<ScreenComponents<AuthParams>> = {};
