import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import { assertOwnerRole, createNonMemberError } from '../../http/authorize.ts';
import { HttpError } from '../../http/HttpError.ts';
import { countProfiles, findProfile, lockProfile } from './profiles.repository.ts';
import type { Profile } from './profiles.schemas.ts';

const MAX_PROFILE_COUNT_PER_USER = 100;

export type ProfileMember = { profileId: string; userId: string };

export async function getProfile(
  database: Queryable,
  { profileId, userId }: ProfileMember,
): Promise<Profile> {
  const profile = await findProfile(database, profileId, userId);
  if (!profile) throw createNonMemberError();
  return profile;
}

/** Repeats the route's access check under the lock, since roles can change in between. */
export async function lockProfileAsMember(
  client: PoolClient,
  member: ProfileMember,
): Promise<Profile> {
  await lockProfile(client, member.profileId);
  return getProfile(client, member);
}

export async function lockProfileAsOwner(
  client: PoolClient,
  member: ProfileMember,
): Promise<Profile> {
  const profile = await lockProfileAsMember(client, member);
  assertOwnerRole(profile.role);
  return profile;
}

export async function assertBelowProfileLimit(database: Queryable, userId: string): Promise<void> {
  if ((await countProfiles(database, userId)) >= MAX_PROFILE_COUNT_PER_USER) {
    throw new HttpError(
      'profile_limit_reached',
      `An account is a member of at most ${MAX_PROFILE_COUNT_PER_USER} profiles`,
    );
  }
}
