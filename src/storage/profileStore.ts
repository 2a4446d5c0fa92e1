import type { LocalDatabase, StorageChange, Transaction } from './localDatabase';
import type { LocalProfile, ServerProfile, StoredCollection } from './recordTypes';
import { mergeServerCopies, toProfileCopy } from './serverCopies';
import { writeSetting } from './settings';
import { toLocalProfile, type VisibleRow } from './visibleRecords';

/** The setting that is true once `GET /profiles` has succeeded on this phone. */
export const HAS_PROFILE_LIST_KEY = 'sync.hasProfileList';

export async function listLocalProfiles(
  database: LocalDatabase,
  userId: string,
): Promise<LocalProfile[]> {
  const rows = await database.query<VisibleRow>(
    `SELECT * FROM visible_records
     WHERE collection = 'profiles'
       AND id NOT IN (SELECT profile_id FROM profile_states WHERE lost_profile_name IS NOT NULL)`,
  );
  return rows
    .map((row) => toLocalProfile(row, userId))
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Lists the profiles that the server has acknowledged, without unsent edits. */
export async function listServerProfiles(database: LocalDatabase): Promise<ServerProfile[]> {
  const rows = await database.query<{ body: string }>(
    "SELECT body FROM records WHERE collection = 'profiles'",
  );
  return rows.map(({ body }) => JSON.parse(body));
}

export async function markProfileCreatedLocally(
  transaction: Transaction,
  profileId: string,
): Promise<void> {
  await transaction.query(
    'INSERT OR IGNORE INTO profile_states (profile_id, is_created_locally) VALUES (?, 1)',
    [profileId],
  );
}

async function deleteProfileRows(
  transaction: Transaction,
  profileId: string,
  table: 'records' | 'outbox',
): Promise<StorageChange> {
  const rows = await transaction.query<{ collection: StoredCollection }>(
    `SELECT DISTINCT collection FROM ${table} WHERE profile_id = ?`,
    [profileId],
  );
  await transaction.query(`DELETE FROM ${table} WHERE profile_id = ?`, [profileId]);
  return { profileId, collections: rows.map(({ collection }) => collection) };
}

/** Stores the reachable profiles. A lost profile's records are erased; its unsent items remain. */
export function storeProfileList(
  database: LocalDatabase,
  profiles: readonly ServerProfile[],
  lostProfiles: readonly ServerProfile[],
): Promise<void> {
  return database.write(async (transaction) => {
    const changes: StorageChange[] = [];
    for (const profile of profiles) {
      const collections = await mergeServerCopies(transaction, profile.id, [
        toProfileCopy(profile),
      ]);
      await transaction.query(
        'DELETE FROM profile_states WHERE profile_id = ? AND lost_profile_name IS NOT NULL',
        [profile.id],
      );
      changes.push({ profileId: profile.id, collections });
    }
    for (const { id, name } of lostProfiles) {
      changes.push(await deleteProfileRows(transaction, id, 'records'));
      await transaction.query(
        'REPLACE INTO profile_states (profile_id, lost_profile_name) VALUES (?, ?)',
        [id, name],
      );
    }
    await writeSetting(transaction, HAS_PROFILE_LIST_KEY, true);
    return changes;
  });
}

/** Erases everything that this phone holds of a profile, unsent items included. */
export function eraseProfileData(database: LocalDatabase, profileId: string): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.query('DELETE FROM profile_states WHERE profile_id = ?', [profileId]);
    return [
      await deleteProfileRows(transaction, profileId, 'records'),
      await deleteProfileRows(transaction, profileId, 'outbox'),
    ];
  });
}
