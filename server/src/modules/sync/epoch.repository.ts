import type { Pool } from 'pg';
import { withTransaction } from '../../db/transaction.ts';
import { incrementProfileVersion } from '../profiles/profiles.repository.ts';
import { withdrawOpenConsent } from '../research/consents.repository.ts';
import { listParticipants } from '../research/participants.ts';

// Counters advance to the current time in milliseconds, so that each new version exceeds the
// versions that phones hold and the backup lacks.
const ROTATE_EPOCH_STATEMENT = `
  WITH new_epoch AS (
    UPDATE sync_epoch
    SET id = gen_random_uuid(), first_version = extract(epoch FROM now()) * 1000
    RETURNING first_version
  ),
  earlier_recoveries AS (
    UPDATE record_versions SET recovered_version = NULL WHERE recovered_version IS NOT NULL
  )
  UPDATE profiles
  SET change_counter = greatest(change_counter, first_version),
    version = greatest(change_counter, first_version)
  FROM new_epoch`;

/**
 * Invalidates every cursor after a restore from backup. It also withdraws every research consent,
 * because the backup can predate a withdrawal.
 */
export function rotateSyncEpoch(pool: Pool): Promise<void> {
  return withTransaction(pool, async (client) => {
    await client.query(ROTATE_EPOCH_STATEMENT);
    for (const { profileId } of await listParticipants(client)) {
      await withdrawOpenConsent(client, profileId);
      await incrementProfileVersion(client, profileId);
    }
  });
}

/** A backup can hold sessions, reset codes and invites that were ended or used after it was taken. */
export async function revokeRestoredCredentials(pool: Pool): Promise<void> {
  await pool.query(`
    DELETE FROM sessions;
    DELETE FROM password_reset_codes;
    UPDATE invites SET status = 'revoked' WHERE status = 'open'`);
}
