import type { PoolClient } from 'pg';
import type { ProfileFields } from '../../../../domain/profiles/profile.ts';
import type { Queryable } from '../../db/pool.ts';
import type { Profile } from './profiles.schemas.ts';

/** Selects a `Profile` from `PROFILE_SOURCE`, which has one row per member. */
export const PROFILE_COLUMNS = `
  profiles.id, name, birth_date AS "birthDate", condition, tracked_nutrients AS "trackedNutrients",
  units, estimate_policy AS "estimatePolicy", version, fields_version AS "fieldsVersion",
  coalesce((
    SELECT limits FROM limit_sets
    WHERE profile_id = profiles.id AND effective_from <= (now() AT TIME ZONE 'UTC')::date
    ORDER BY effective_from DESC LIMIT 1
  ), '{}') AS limits,
  membership.role,
  (SELECT user_id FROM memberships WHERE profile_id = profiles.id AND role = 'owner')
    AS "ownerUserId",
  consented_at IS NOT NULL AS "researchOptIn", consented_at AS "researchOptInAt",
  consented_by AS "researchConsentedByUserId",
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

export const PROFILE_SOURCE = `profiles
  JOIN memberships AS membership ON membership.profile_id = profiles.id
  LEFT JOIN research_consents AS consent
    ON consent.profile_id = profiles.id AND consent.withdrawn_at IS NULL`;

export async function listProfiles(database: Queryable, userId: string): Promise<Profile[]> {
  const { rows } = await database.query<Profile>({
    name: 'listProfiles',
    text: `SELECT ${PROFILE_COLUMNS} FROM ${PROFILE_SOURCE}
           WHERE membership.user_id = $1 ORDER BY membership.added_at`,
    values: [userId],
  });
  return rows;
}

export async function countProfiles(database: Queryable, userId: string): Promise<number> {
  const { rows } = await database.query('SELECT FROM memberships WHERE user_id = $1', [userId]);
  return rows.length;
}

/** Returns undefined unless the user is a member. */
export async function findProfile(
  database: Queryable,
  profileId: string,
  userId: string,
): Promise<Profile | undefined> {
  const { rows } = await database.query<Profile>({
    name: 'findProfile',
    text: `SELECT ${PROFILE_COLUMNS} FROM ${PROFILE_SOURCE}
           WHERE profiles.id = $1 AND membership.user_id = $2`,
    values: [profileId, userId],
  });
  return rows[0];
}

/** Makes every other writer of the profile, its members or its records wait for the commit. */
export async function lockProfile(client: PoolClient, profileId: string): Promise<void> {
  await client.query({
    name: 'lockProfile',
    text: 'SELECT FROM profiles WHERE id = $1 FOR NO KEY UPDATE',
    values: [profileId],
  });
}

/** Returns false when a profile has, or once had, this id. */
export async function claimProfileId(client: PoolClient, profileId: string): Promise<boolean> {
  const { rowCount } = await client.query(
    'INSERT INTO used_profile_ids VALUES (sha256(uuid_send($1))) ON CONFLICT DO NOTHING',
    [profileId],
  );
  return rowCount === 1;
}

function listFieldValues(fields: ProfileFields): unknown[] {
  const { name, birthDate, condition, trackedNutrients, units, estimatePolicy } = fields;
  return [name, birthDate, condition, trackedNutrients, units, estimatePolicy];
}

const FIELD_COLUMNS = 'name, birth_date, condition, tracked_nutrients, units, estimate_policy';

export async function insertProfile(
  client: PoolClient,
  profileId: string,
  fields: ProfileFields,
  recoveredVersion?: number,
): Promise<void> {
  await client.query(
    `INSERT INTO profiles (id, ${FIELD_COLUMNS}, fields_version, change_counter, version)
     SELECT $1, $2, $3, $4, $5, $6, $7, coalesce($8, first_version), first_version, first_version
     FROM sync_epoch`,
    [profileId, ...listFieldValues(fields), recoveredVersion],
  );
}

/** Call after each change to what `Profile` holds: phones keep the copy with the higher version. */
export async function incrementProfileVersion(
  client: PoolClient,
  profileId: string,
): Promise<void> {
  await client.query(
    `UPDATE profiles
     SET change_counter = change_counter + 1, version = change_counter + 1, updated_at = now()
     WHERE id = $1`,
    [profileId],
  );
}

export async function updateProfile(
  client: PoolClient,
  profileId: string,
  fields: ProfileFields,
  recoveredVersion?: number,
): Promise<void> {
  await client.query(
    `UPDATE profiles SET (${FIELD_COLUMNS}) = ($2, $3, $4, $5, $6, $7),
       fields_version = coalesce($8, change_counter + 1)
     WHERE id = $1`,
    [profileId, ...listFieldValues(fields), recoveredVersion],
  );
  await incrementProfileVersion(client, profileId);
}
