import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { createSharedRateLimiter } from '../../http/rateLimits.ts';
import {
  emailSchema,
  newPasswordSchema,
  sessionSchema,
  typedCodeSchema,
} from '../auth/auth.schemas.ts';
import { createAuthRateLimiter } from '../auth/authRateLimiter.ts';
import { requestResetCode, resetPassword } from './passwordReset.service.ts';

const REQUEST_LIMIT_PER_EMAIL = { name: 'reset request', limit: 5, windowSeconds: 3600 };
const ATTEMPT_LIMIT_PER_EMAIL = { name: 'reset attempt', limit: 10, windowSeconds: 3600 };

export function createPasswordResetRoutes(dependencies: Dependencies): Route[] {
  const { pool } = dependencies;
  const consumeAddressAttempt = createAuthRateLimiter(dependencies);
  const consumeCodeRequest = createSharedRateLimiter(pool, REQUEST_LIMIT_PER_EMAIL);
  const consumeCodeAttempt = createSharedRateLimiter(pool, ATTEMPT_LIMIT_PER_EMAIL);

  return [
    defineRoute(
      {
        method: 'post',
        path: '/auth/password-reset',
        summary: 'Email a reset code, if the address has an account',
        access: 'public',
        body: z.object({ email: emailSchema }),
        response: null,
      },
      async ({ clientAddress, body }) => {
        await consumeAddressAttempt(clientAddress);
        await consumeCodeRequest(body.email);
        await requestResetCode(pool, body.email);
      },
    ),
    defineRoute(
      {
        method: 'post',
        path: '/auth/password-reset/confirm',
        summary: 'Set a new password with a reset code, end every session and sign in',
        access: 'public',
        body: z.object({
          email: emailSchema,
          code: typedCodeSchema,
          newPassword: newPasswordSchema,
        }),
        response: sessionSchema,
      },
      async ({ clientAddress, body }) => {
        await consumeAddressAttempt(clientAddress);
        await consumeCodeAttempt(body.email);
        return resetPassword(dependencies, body);
      },
    ),
  ];
}
