import type { PoolClient } from 'pg';
import { revokeVendorAccess } from '../googleHealth/disconnection.ts';
import { deleteMemberships } from '../members/members.repository.ts';
import { deleteInvites } from '../invites/invites.repository.ts';
import { withdrawOpenConsent } from '../research/consents.repository.ts';

async function markProfileDeleted(client: PoolClient, profileId: string): Promise<void> {
  await client.query('UPDATE profiles SET deleted_at = now() WHERE id = $1', [profileId]);
}

/** What must stop at once. The daily purge removes the remaining rows. */
const PROFILE_DELETION_STEPS: ((client: PoolClient, profileId: string) => Promise<void>)[] = [
  revokeVendorAccess,
  markProfileDeleted,
  deleteMemberships,
  deleteInvites,
  withdrawOpenConsent,
];

/** The caller holds the profile's lock. */
export async function deleteProfile(client: PoolClient, profileId: string): Promise<void> {
  for (const runStep of PROFILE_DELETION_STEPS) await runStep(client, profileId);
}
