import type { Queryable } from '../../db/pool.ts';

/**
 * Invalidates every cursor after a restore from backup. Counters advance to the current time in
 * milliseconds, so that each new version exceeds the versions that phones hold and the backup lacks.
 */
export async function rotateSyncEpoch(database: Queryable): Promise<void> {
  await database.query(`
    WITH new_epoch AS (
      UPDATE sync_epoch
      SET id = gen_random_uuid(), first_version = extract(epoch FROM now()) * 1000
      RETURNING first_version
    )
    UPDATE profiles SET change_counter = greatest(change_counter, first_version) FROM new_epoch`);
}
