import type { Pool, PoolClient } from 'pg';
import { getLatestCurrentDate } from '../../../../domain/dates/futureDates.ts';
import { canOwnProfile } from '../../../../domain/profiles/age.ts';
import { DEFAULT_TRACKED_NUTRIENTS } from '../../../../domain/profiles/conditions.ts';
import type { ProfileFields } from '../../../../domain/profiles/profile.ts';
import { withTransaction } from '../../db/transaction.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { User } from '../account/account.schemas.ts';
import { getUser, lockUser } from '../account/users.repository.ts';
import { insertMembership } from '../members/members.repository.ts';
import { claimIdempotencyKey, type IdempotentRequest } from '../sync/idempotency.repository.ts';
import { assertBelowProfileLimit, getProfile, lockProfileAsMember } from './profileAccess.ts';
import { saveCurrentLimits } from './profileLimits.ts';
import { claimProfileId, insertProfile, updateProfile } from './profiles.repository.ts';
import type { Profile, ProfileBody } from './profiles.schemas.ts';

/** `recoveredVersion` is the `fieldsVersion` of a copy that a restore from backup lost. */
type ProfileWrite = IdempotentRequest & { recoveredVersion?: number };

function assertCanOwnProfile(owner: User, fields: ProfileFields): void {
  const birthDates = { owner: owner.birthDate, patient: fields.birthDate };
  if (!canOwnProfile(birthDates, getLatestCurrentDate(new Date()))) {
    throw new HttpError(
      'adult_owner_required',
      'The owner must be 18 or over when birthDate is less than 13 years ago',
    );
  }
}

async function createProfile(
  client: PoolClient,
  write: ProfileWrite,
  fields: ProfileFields,
): Promise<void> {
  assertCanOwnProfile(await lockUser(client, write.userId), fields);
  await assertBelowProfileLimit(client, write.userId);
  await insertProfile(client, write.profileId, fields, write.recoveredVersion);
  await insertMembership(client, write, 'owner');
  await claimIdempotencyKey(client, write);
}

/** Returns false for a replay, and for a recovered copy that is older than the stored one. */
async function editProfile(
  client: PoolClient,
  write: ProfileWrite,
  fields: ProfileFields,
): Promise<boolean> {
  // Refuses a purged id before the key's foreign key would.
  await getProfile(client, write);
  if (!(await claimIdempotencyKey(client, write))) return false;
  const { ownerUserId, fieldsVersion } = await lockProfileAsMember(client, write);
  if (write.recoveredVersion !== undefined && write.recoveredVersion <= fieldsVersion) return false;
  assertCanOwnProfile(await getUser(client, ownerUserId), fields);
  await updateProfile(client, write.profileId, fields, write.recoveredVersion);
  return true;
}

/** Creates the profile if its id was never used; otherwise the caller must be a member. */
export function saveProfile(pool: Pool, write: ProfileWrite, body: ProfileBody): Promise<Profile> {
  const { trackedNutrients = [...DEFAULT_TRACKED_NUTRIENTS[body.condition]], limits } = body;
  const fields = { ...body, trackedNutrients };

  return withTransaction(pool, async (client) => {
    const isNewProfile = await claimProfileId(client, write.profileId);
    if (isNewProfile) await createProfile(client, write, fields);
    const isWritten = isNewProfile || (await editProfile(client, write, fields));
    if (isWritten && limits) await saveCurrentLimits(client, write, limits);
    return getProfile(client, write);
  });
}
