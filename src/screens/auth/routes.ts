import type { ScreenComponents } from '../../navigation/routeTypes';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { RegisterScreen } from './RegisterScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

export type AuthParams = {
  SignIn: { email: string } | undefined;
  Register: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

export const authScreens: ScreenComponents<AuthParams> = {
  SignIn: SignInScreen,
  Register: RegisterScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
