import type { Pool } from 'pg';
import { getLatestCurrentDate } from '../../../../domain/dates/futureDates.ts';
import {
  MAX_MEMBER_COUNT,
  MAX_OPEN_INVITE_COUNT,
  type InviteRole,
} from '../../../../domain/invites/invite.ts';
import { canHoldAccount } from '../../../../domain/profiles/age.ts';
import { withTransaction } from '../../db/transaction.ts';
import { HttpError } from '../../http/HttpError.ts';
import { lockUser } from '../account/users.repository.ts';
import { generateCode } from '../auth/tokens.ts';
import { insertMembership, listMembers } from '../members/members.repository.ts';
import type { Member } from '../members/members.schemas.ts';
import {
  assertBelowProfileLimit,
  getProfile,
  lockProfileAsOwner,
  type ProfileMember,
} from '../profiles/profileAccess.ts';
import { lockProfile } from '../profiles/profiles.repository.ts';
import type { Profile } from '../profiles/profiles.schemas.ts';
import { closeInvite, findInvite, insertInvite, listOpenInvites } from './invites.repository.ts';
import type { Invite } from './invites.schemas.ts';

function createInviteNotFoundError(): HttpError {
  return new HttpError('invite_not_found', 'code is unknown, used or revoked');
}

function assertCanAddMember(members: Member[], role: InviteRole): void {
  if (members.length >= MAX_MEMBER_COUNT) {
    throw new HttpError('member_limit_reached', `The limit is ${MAX_MEMBER_COUNT} members`);
  }
  if (role === 'self' && members.some((member) => member.role === 'self')) {
    throw new HttpError('patient_already_member', 'A member already has the role self');
  }
}

function assertInviteOpen(invite: Invite | undefined): asserts invite is Invite {
  if (invite?.status === 'expired') throw new HttpError('invite_expired', 'Code expired');
  if (invite?.status !== 'open') throw createInviteNotFoundError();
}

export function createInvite(pool: Pool, caller: ProfileMember, role: InviteRole): Promise<Invite> {
  return withTransaction(pool, async (client) => {
    const profile = await lockProfileAsOwner(client, caller);
    if (role === 'self' && !canHoldAccount(profile.birthDate, getLatestCurrentDate(new Date()))) {
      throw new HttpError('patient_too_young', 'The role self needs a patient of 13 or over');
    }
    assertCanAddMember(await listMembers(client, profile.id), role);
    if ((await listOpenInvites(client, profile.id)).length >= MAX_OPEN_INVITE_COUNT) {
      throw new HttpError('invite_limit_reached', `The limit is ${MAX_OPEN_INVITE_COUNT} invites`);
    }

    let invite: Invite | undefined;
    while (!invite) invite = await insertInvite(client, caller, generateCode(), role);
    return invite;
  });
}

export function revokeInvite(pool: Pool, caller: ProfileMember, code: string): Promise<void> {
  return withTransaction(pool, async (client) => {
    const { id: profileId } = await lockProfileAsOwner(client, caller);
    const wasOpen = await closeInvite(client, { profileId, code }, 'revoked');
    if (!wasOpen) throw createInviteNotFoundError();
  });
}

export async function acceptInvite(pool: Pool, userId: string, code: string): Promise<Profile> {
  const invite = await findInvite(pool, code);
  assertInviteOpen(invite);
  const member = { profileId: invite.profileId, userId };

  return withTransaction(pool, async (client) => {
    await lockUser(client, userId);
    // The lock serializes concurrent accepts, so each sees the earlier ones' results.
    await lockProfile(client, invite.profileId);
    if (!(await closeInvite(client, invite, 'used'))) throw createInviteNotFoundError();

    // A refusal below rolls back, which leaves the code open.
    const members = await listMembers(client, invite.profileId);
    if (members.some((existingMember) => existingMember.userId === userId)) {
      throw new HttpError('already_member', 'The caller is already a member of the profile');
    }
    assertCanAddMember(members, invite.role);
    await assertBelowProfileLimit(client, userId);
    await insertMembership(client, member, invite.role);
    return getProfile(client, member);
  });
}
