import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { deleteExpiredAuthorizations } from './authorizations.repository.ts';
import { revokeToken } from './client/oauth.ts';
import { isAccountConnected, listConnectedProfileIds } from './connections.repository.ts';
import { REVOKE_TOKEN_JOB } from './disconnection.ts';
import { readGoogleHealthSettings } from './googleHealthSettings.ts';
import { importVendorActivity } from './import.service.ts';
import { decryptToken } from './tokenEncryption.ts';

export const IMPORT_ACTIVITY_JOB = 'importGoogleHealthActivity';

const importPayloadSchema = z.object({ profileId: z.string() });
const revokePayloadSchema = z.object({
  accountHash: z.string(),
  encryptedRefreshToken: z.string(),
});

export function createGoogleHealthJobs({ config, pool }: Dependencies): Job[] {
  const settings = readGoogleHealthSettings(config);
  if (!settings) return [];

  return [
    {
      name: 'scheduleGoogleHealthImports',
      schedule: '30 14 * * *',
      // One job per profile, so that each is retried on its own.
      async run() {
        await deleteExpiredAuthorizations(pool);
        for (const profileId of await listConnectedProfileIds(pool)) {
          await enqueueJob(pool, IMPORT_ACTIVITY_JOB, { profileId });
        }
      },
    },
    {
      name: IMPORT_ACTIVITY_JOB,
      async run(payload) {
        await importVendorActivity(pool, settings, importPayloadSchema.parse(payload).profileId);
      },
    },
    {
      name: REVOKE_TOKEN_JOB,
      async run(payload) {
        const { accountHash, encryptedRefreshToken } = revokePayloadSchema.parse(payload);
        // Revoking any token ends the whole grant, which a newer connection would share.
        if (await isAccountConnected(pool, accountHash)) return;
        await revokeToken(settings, await decryptToken(encryptedRefreshToken, settings.tokenKey));
      },
    },
  ];
}
