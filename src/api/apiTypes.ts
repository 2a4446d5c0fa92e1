import type { Client } from 'openapi-fetch';

import type { components, paths } from './schema';

export type ApiClient = Client<paths>;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export type ServerErrorCode = components['schemas']['Error']['code'];

type PostBody<Path extends '/auth/register' | '/auth/login' | '/auth/password-reset/confirm'> =
  NonNullable<paths[Path]['post']['requestBody']>['content']['application/json'];

export type RegisterBody = PostBody<'/auth/register'>;
export type SignInBody = PostBody<'/auth/login'>;
export type PasswordResetBody = PostBody<'/auth/password-reset/confirm'>;

/** The response of registration, sign-in and refresh. */
export type Credentials =
  paths['/auth/login']['post']['responses'][200]['content']['application/json'];
export type User = Credentials['user'];
export type Tokens = Pick<Credentials, 'accessToken' | 'refreshToken'>;
