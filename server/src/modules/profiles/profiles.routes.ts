import { z } from 'zod';
import { withTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { profileParamsSchema } from '../../http/authorize.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { writeHeadersSchema } from '../sync/sync.schemas.ts';
import { getProfile, lockProfileAsOwner } from './profileAccess.ts';
import { deleteProfile } from './profileDeletion.ts';
import { listProfiles } from './profiles.repository.ts';
import { profileBodySchema, profileSchema } from './profiles.schemas.ts';
import { saveProfile } from './profiles.service.ts';

export function createProfileRoutes({ pool }: Dependencies): Route[] {
  return [
    defineRoute(
      {
        method: 'get',
        path: '/profiles',
        summary: 'List the profiles of which the caller is a member',
        access: 'user',
        response: z.object({ items: z.array(profileSchema) }),
      },
      async ({ caller }) => ({ items: await listProfiles(pool, caller.userId) }),
    ),
    defineRoute(
      {
        method: 'get',
        path: '/profiles/:profileId',
        summary: 'Get a profile',
        access: 'member',
        response: profileSchema,
      },
      ({ caller }) => getProfile(pool, caller),
    ),
    defineRoute(
      {
        method: 'put',
        path: '/profiles/:profileId',
        summary: 'Create a profile under an unused id, or edit one as its member',
        access: 'user',
        params: profileParamsSchema,
        headers: writeHeadersSchema,
        body: profileBodySchema,
        response: profileSchema,
      },
      ({ caller, params, headers, body }) => {
        const { 'idempotency-key': idempotencyKey, 'recovered-version': recoveredVersion } =
          headers;
        return saveProfile(pool, { ...caller, ...params, idempotencyKey, recoveredVersion }, body);
      },
    ),
    defineRoute(
      {
        method: 'delete',
        path: '/profiles/:profileId',
        summary: 'Delete a profile for every member',
        access: 'owner',
        response: null,
      },
      ({ caller }) =>
        withTransaction(pool, async (client) => {
          await lockProfileAsOwner(client, caller);
          await deleteProfile(client, caller.profileId);
        }),
    ),
  ];
}
