import { z } from 'zod';
import {
  DELETION_CONFIRMATION,
  isDeletionConfirmed,
} from '../../../../domain/accounts/deletionConfirmation.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { currentPasswordSchema, newPasswordSchema } from '../auth/auth.schemas.ts';
import { createAuthRateLimiter } from '../auth/authRateLimiter.ts';
import { userNameSchema, userSchema } from './account.schemas.ts';
import { assertPasswordCorrect, changePassword, deleteAccount } from './account.service.ts';
import { getUser, updateUserName } from './users.repository.ts';

const confirmationSchema = z
  .string()
  .refine(isDeletionConfirmed, `must be ${DELETION_CONFIRMATION}`);

export function createAccountRoutes(dependencies: Dependencies): Route[] {
  const { pool } = dependencies;
  const consumeAttempt = createAuthRateLimiter(dependencies);

  return [
    defineRoute(
      {
        method: 'get',
        path: '/account',
        summary: "Get the caller's account",
        access: 'user',
        response: userSchema,
      },
      ({ caller }) => getUser(pool, caller.userId),
    ),
    defineRoute(
      {
        method: 'put',
        path: '/account',
        summary: 'Change the name that other members see',
        access: 'user',
        body: z.object({ name: userNameSchema }),
        response: userSchema,
      },
      ({ caller, body }) => updateUserName(pool, caller.userId, body.name),
    ),
    defineRoute(
      {
        method: 'put',
        path: '/account/password',
        summary: 'Change the password and end all other sessions',
        access: 'user',
        body: z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
        response: null,
      },
      async ({ caller, body }) => {
        await consumeAttempt(caller.userId);
        await changePassword(pool, caller, body);
      },
    ),
    defineRoute(
      {
        method: 'delete',
        path: '/account',
        summary: 'Delete the account and the profiles of which it is the only member',
        access: 'user',
        body: z.object({ password: currentPasswordSchema, confirmation: confirmationSchema }),
        response: null,
      },
      async ({ caller, body }) => {
        await consumeAttempt(caller.userId);
        await assertPasswordCorrect(pool, caller.userId, body.password);
        await deleteAccount(pool, caller.userId, { shouldDeleteSharedProfiles: false });
      },
    ),
  ];
}
