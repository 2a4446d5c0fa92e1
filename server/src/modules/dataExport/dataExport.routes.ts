import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { createSharedRateLimiter } from '../../http/rateLimits.ts';
import { exportProfileData } from './dataExport.service.ts';

export function createDataExportRoutes({ pool, config }: Dependencies): Route[] {
  const consumeAttempt = createSharedRateLimiter(pool, {
    name: 'data export',
    limit: config.EXPORT_LIMIT_PER_HOUR,
    windowSeconds: 3600,
  });

  return [
    defineRoute(
      {
        method: 'get',
        path: '/profiles/:profileId/export',
        summary: "Download the profile's whole record as a zip archive of CSV files",
        access: 'member',
        response: { contentType: 'application/zip' },
      },
      async ({ caller }) => {
        await consumeAttempt(caller.userId);
        return { content: await exportProfileData(pool, caller), fileName: 'plumtally-data.zip' };
      },
    ),
  ];
}
