import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { createSharedRateLimiter } from '../../http/rateLimits.ts';
import { createAuthRateLimiter } from '../auth/authRateLimiter.ts';
import { profileSchema } from '../profiles/profiles.schemas.ts';
import { listOpenInvites } from './invites.repository.ts';
import { inviteBodySchema, inviteCodeSchema, inviteSchema } from './invites.schemas.ts';
import { acceptInvite, createInvite, revokeInvite } from './invites.service.ts';

export function createInviteRoutes(dependencies: Dependencies): Route[] {
  const { pool, config } = dependencies;
  const consumeAddressAttempt = createAuthRateLimiter(dependencies);
  const consumeUserAttempt = createSharedRateLimiter(pool, {
    name: 'invite attempt',
    limit: config.INVITE_ATTEMPT_LIMIT_PER_HOUR,
    windowSeconds: 3600,
  });

  return [
    defineRoute(
      {
        method: 'post',
        path: '/profiles/:profileId/invites',
        summary: 'Create a single-use invite code',
        access: 'owner',
        body: inviteBodySchema,
        response: inviteSchema,
        status: 201,
      },
      ({ caller, body }) => createInvite(pool, caller, body.role),
    ),
    defineRoute(
      {
        method: 'get',
        path: '/profiles/:profileId/invites',
        summary: 'List the open invites, newest first',
        access: 'owner',
        response: z.object({ items: z.array(inviteSchema) }),
      },
      async ({ caller }) => ({ items: await listOpenInvites(pool, caller.profileId) }),
    ),
    defineRoute(
      {
        method: 'delete',
        path: '/profiles/:profileId/invites/:code',
        summary: 'Revoke an open invite',
        access: 'owner',
        params: inviteCodeSchema,
        response: null,
      },
      ({ caller, params }) => revokeInvite(pool, caller, params.code),
    ),
    defineRoute(
      {
        method: 'post',
        path: '/invites/accept',
        summary: 'Join a profile with an invite code',
        access: 'user',
        body: inviteCodeSchema,
        response: profileSchema,
      },
      async ({ caller, clientAddress, body }) => {
        await consumeAddressAttempt(clientAddress);
        await consumeUserAttempt(caller.userId);
        return acceptInvite(pool, caller.userId, body.code);
      },
    ),
  ];
}
