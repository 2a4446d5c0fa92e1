import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import {
  credentialsSchema,
  refreshTokenSchema,
  registrationSchema,
  sessionSchema,
} from './auth.schemas.ts';
import { logInUser, refreshSession, registerUser } from './auth.service.ts';
import { createAuthRateLimiter } from './authRateLimiter.ts';
import { deleteSession } from './sessions.repository.ts';

export function createAuthRoutes(dependencies: Dependencies): Route[] {
  const consumeAttempt = createAuthRateLimiter(dependencies);

  return [
    defineRoute(
      {
        method: 'post',
        path: '/auth/register',
        summary: 'Create an account and sign in',
        access: 'public',
        body: registrationSchema,
        response: sessionSchema,
        status: 201,
      },
      async ({ clientAddress, body }) => {
        await consumeAttempt(clientAddress);
        return registerUser(dependencies, body);
      },
    ),
    defineRoute(
      {
        method: 'post',
        path: '/auth/login',
        summary: 'Sign in',
        access: 'public',
        body: credentialsSchema,
        response: sessionSchema,
      },
      async ({ clientAddress, body }) => {
        await consumeAttempt(clientAddress);
        await consumeAttempt(body.email);
        return logInUser(dependencies, body);
      },
    ),
    defineRoute(
      {
        method: 'post',
        path: '/auth/refresh',
        summary: 'Exchange a refresh token for a new pair of tokens',
        access: 'public',
        body: refreshTokenSchema,
        response: sessionSchema,
      },
      ({ body }) => refreshSession(dependencies, body.refreshToken),
    ),
    defineRoute(
      {
        method: 'post',
        path: '/auth/logout',
        summary: 'End the session of a refresh token',
        access: 'public',
        body: refreshTokenSchema,
        response: null,
      },
      ({ body }) => deleteSession(dependencies.pool, body.refreshToken),
    ),
  ];
}
