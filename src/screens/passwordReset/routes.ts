import type { ScreenComponents } from '../../navigation/routeTypes';

export type PasswordResetParams = {
  ForgotPassword: { email?: string } | undefined;
};

export const passwordResetScreens: Partial<ScreenComponents<PasswordResetParams>> = {};
