import type { PoolClient } from 'pg';
import { enqueueJob } from '../../jobs/job.ts';
import type { ProfileMember } from '../profiles/profileAccess.ts';
import { listRecords } from '../records/recordReads.repository.ts';
import { replaceWithTombstone, upsertRecord } from '../records/recordWrites.repository.ts';
import { deleteConnection, findConnection } from './connections.repository.ts';

// Each function here requires that the caller holds the profile's lock.

export const REVOKE_TOKEN_JOB = 'revokeGoogleHealthToken';

/** Deletes the profile's token, if it has one, and queues its revocation at Google. */
export async function revokeVendorAccess(client: PoolClient, profileId: string): Promise<void> {
  const connection = await deleteConnection(client, profileId);
  if (!connection) return;
  const { accountHash, encryptedRefreshToken } = connection;
  await enqueueJob(client, REVOKE_TOKEN_JOB, { accountHash, encryptedRefreshToken });
}

/** Also deletes the device link. The imported days stay. */
export async function disconnectVendor(
  client: PoolClient,
  { profileId, userId }: ProfileMember,
): Promise<void> {
  await revokeVendorAccess(client, profileId);
  for (const { id, provider } of await listRecords(client, profileId, 'device-links')) {
    if (provider !== 'googleHealth') continue;
    await replaceWithTombstone(client, { profileId, userId, collection: 'device-links', id });
  }
}

/** Revokes what a departing member connected, their phone's link included. */
export async function revokeDeviceLinksOfMember(
  client: PoolClient,
  { profileId, userId }: ProfileMember,
): Promise<void> {
  const connection = await findConnection(client, profileId);
  if (connection?.userId === userId) await revokeVendorAccess(client, profileId);

  for (const link of await listRecords(client, profileId, 'device-links')) {
    if (link.authorUserId !== userId) continue;
    await upsertRecord(
      client,
      { profileId, userId: null, collection: 'device-links', id: link.id },
      { ...link, status: 'revoked' },
    );
  }
}
