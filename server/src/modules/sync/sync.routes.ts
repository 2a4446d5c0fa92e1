import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { changesPageSchema, changesQuerySchema } from './sync.schemas.ts';
import { pullChanges } from './sync.service.ts';

export function createSyncRoutes({ pool }: Dependencies): Route[] {
  return [
    defineRoute(
      {
        method: 'get',
        path: '/profiles/:profileId/changes',
        summary: 'Pull the records and tombstones written after the cursor, in version order',
        access: 'member',
        query: changesQuerySchema,
        response: changesPageSchema,
      },
      ({ caller, query }) => pullChanges(pool, caller, query),
    ),
  ];
}
