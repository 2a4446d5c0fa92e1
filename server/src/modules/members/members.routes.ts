import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { profileSchema } from '../profiles/profiles.schemas.ts';
import { listMembers } from './members.repository.ts';
import { memberSchema, userReferenceSchema } from './members.schemas.ts';
import { removeMember, transferOwnership } from './members.service.ts';

export function createMemberRoutes({ pool }: Dependencies): Route[] {
  return [
    defineRoute(
      {
        method: 'get',
        path: '/profiles/:profileId/members',
        summary: 'List the members, the owner first',
        access: 'member',
        response: z.object({ items: z.array(memberSchema) }),
      },
      async ({ caller }) => ({ items: await listMembers(pool, caller.profileId) }),
    ),
    defineRoute(
      {
        method: 'delete',
        path: '/profiles/:profileId/members/:userId',
        summary: 'Remove a member as the owner, or leave by naming oneself',
        access: 'member',
        params: userReferenceSchema,
        response: null,
      },
      ({ caller, params }) => removeMember(pool, caller, params.userId),
    ),
    defineRoute(
      {
        method: 'put',
        path: '/profiles/:profileId/owner',
        summary: 'Transfer ownership to an adult member',
        access: 'owner',
        body: userReferenceSchema,
        response: profileSchema,
      },
      ({ caller, body }) => transferOwnership(pool, caller, body.userId),
    ),
  ];
}
