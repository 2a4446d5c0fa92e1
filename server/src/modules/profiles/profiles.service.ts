import type { Pool, PoolClient } from 'pg';
import { getLatestCurrentDate } from '../../../../domain/dates/futureDates.ts';
import { canOwnProfile } from '../../../../domain/profiles/age.ts';
import type { ProfileFields } from '../../../../domain/profiles/profile.ts';
import { withTransaction } from '../../db/transaction.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { User } from '../account/account.schemas.ts';
import { getUser, lockUser } from '../account/users.repository.ts';
import { insertMembership } from '../members/members.repository.ts';
import { claimIdempotencyKey, type IdempotentRequest } from '../sync/idempotency.repository.ts';
import { assertBelowProfileLimit, getProfile, lockProfileAsMember } from './profileAccess.ts';
import { claimProfileId, insertProfile, updateProfile } from './profiles.repository.ts';
import type { Profile } from './profiles.schemas.ts';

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
  request: IdempotentRequest,
  fields: ProfileFields,
): Promise<void> {
  assertCanOwnProfile(await lockUser(client, request.userId), fields);
  await assertBelowProfileLimit(client, request.userId);
  await insertProfile(client, request.profileId, fields);
  await insertMembership(client, request, 'owner');
  await claimIdempotencyKey(client, request);
}

async function editProfile(
  client: PoolClient,
  request: IdempotentRequest,
  fields: ProfileFields,
): Promise<void> {
  // Refuses a purged id before the key's foreign key would.
  await getProfile(client, request);
  if (!(await claimIdempotencyKey(client, request))) return;

  const { ownerUserId } = await lockProfileAsMember(client, request);
  assertCanOwnProfile(await getUser(client, ownerUserId), fields);
  await updateProfile(client, request.profileId, fields);
}

/** Creates the profile if its id was never used; otherwise the caller must be a member. */
export function saveProfile(
  pool: Pool,
  request: IdempotentRequest,
  fields: ProfileFields,
): Promise<Profile> {
  return withTransaction(pool, async (client) => {
    const isNewProfile = await claimProfileId(client, request.profileId);
    await (isNewProfile ? createProfile : editProfile)(client, request, fields);
    return getProfile(client, request);
  });
}
