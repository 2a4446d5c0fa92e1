import type { Pool, PoolClient } from 'pg';
import { getLatestCurrentDate } from '../../../../domain/dates/futureDates.ts';
import { isPresumedPatient } from '../../../../domain/invites/invite.ts';
import { isAdult } from '../../../../domain/profiles/age.ts';
import { withTransaction } from '../../db/transaction.ts';
import { assertOwnerRole } from '../../http/authorize.ts';
import { HttpError } from '../../http/HttpError.ts';
import { getUser } from '../account/users.repository.ts';
import { revokeDeviceLinksOfMember } from '../googleHealth/disconnection.ts';
import { revokeInvitesOfMember } from '../invites/invites.repository.ts';
import {
  getProfile,
  lockProfileAsMember,
  lockProfileAsOwner,
  type ProfileMember,
} from '../profiles/profileAccess.ts';
import { incrementProfileVersion } from '../profiles/profiles.repository.ts';
import type { Profile } from '../profiles/profiles.schemas.ts';
import { deleteMembership, listMembers, updateMemberRole } from './members.repository.ts';

/** Runs, under the profile's lock, when a member leaves, is removed or deletes their account. */
export async function endMembership(client: PoolClient, member: ProfileMember): Promise<void> {
  await revokeDeviceLinksOfMember(client, member);
  await deleteMembership(client, member);
  await revokeInvitesOfMember(client, member);
}

/** The owner removes any other member; any other member removes only themselves. */
export function removeMember(pool: Pool, caller: ProfileMember, userId: string): Promise<void> {
  return withTransaction(pool, async (client) => {
    const profile = await lockProfileAsMember(client, caller);
    if (userId !== caller.userId) assertOwnerRole(profile.role);
    if (userId === profile.ownerUserId) {
      throw new HttpError('owner_not_removable', 'userId is the owner; transfer ownership first');
    }
    await endMembership(client, { profileId: profile.id, userId });
  });
}

export function transferOwnership(
  pool: Pool,
  caller: ProfileMember,
  newOwnerId: string,
): Promise<Profile> {
  return withTransaction(pool, async (client) => {
    const profile = await lockProfileAsOwner(client, caller);
    if (newOwnerId === caller.userId) return profile;

    const members = await listMembers(client, profile.id);
    if (!members.some(({ userId }) => userId === newOwnerId)) {
      throw new HttpError('not_found', 'userId is not a member of the profile');
    }
    const newOwner = await getUser(client, newOwnerId);
    if (!isAdult(newOwner.birthDate, getLatestCurrentDate(new Date()))) {
      throw new HttpError('adult_owner_required', 'userId must be 18 or over');
    }

    // A patient who hands over their own profile keeps the right to withdraw research consent.
    const isFormerOwnerPatient =
      isPresumedPatient(await getUser(client, caller.userId), profile) &&
      !members.some(({ role }) => role === 'self');
    await updateMemberRole(client, caller, isFormerOwnerPatient ? 'self' : 'caregiver');
    await updateMemberRole(client, { profileId: profile.id, userId: newOwnerId }, 'owner');
    await incrementProfileVersion(client, profile.id);
    return getProfile(client, caller);
  });
}
