import type { ScreenComponents } from '../../navigation/routeTypes';
import { RegisterScreen } from './RegisterScreen';
import { SignInScreen } from './SignInScreen';

export type AuthParams = { SignIn: undefined; Register: undefined };

export const authScreens: ScreenComponents<AuthParams> = {
  SignIn: SignInScreen,
  Register: RegisterScreen,
};
