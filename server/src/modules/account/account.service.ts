import type { Pool, PoolClient } from 'pg';
import { withTransaction } from '../../db/transaction.ts';
import type { UserCaller } from '../../http/authorize.ts';
import { HttpError } from '../../http/HttpError.ts';
import { hashPassword, verifyPassword } from '../auth/passwords.ts';
import { deleteOtherSessions } from '../auth/sessions.repository.ts';
import { listMembers } from '../members/members.repository.ts';
import { endMembership } from '../members/members.service.ts';
import { deleteResetCode } from '../passwordReset/resetCodes.repository.ts';
import { deleteProfile } from '../profiles/profileDeletion.ts';
import { listProfiles, lockProfile } from '../profiles/profiles.repository.ts';
import type { User } from './account.schemas.ts';
import {
  deleteUser,
  findLogin,
  getUser,
  lockUser,
  updatePasswordHash,
} from './users.repository.ts';

/** Throws a 403, since a 401 would make the app refresh its token and retry. */
export async function assertPasswordCorrect(
  pool: Pool,
  userId: string,
  password: string,
): Promise<void> {
  const login = await findLogin(pool, (await getUser(pool, userId)).email);
  if (!(await verifyPassword(login?.passwordHash, password))) {
    throw new HttpError('incorrect_password', 'The password is incorrect');
  }
}

/** Ends every session other than `sessionId`, and cancels an emailed reset code. */
export async function replacePassword(
  client: PoolClient,
  { userId, sessionId }: { userId: string; sessionId: string | null },
  passwordHash: string,
): Promise<User> {
  const user = await updatePasswordHash(client, userId, passwordHash);
  await deleteOtherSessions(client, userId, sessionId);
  await deleteResetCode(client, userId);
  return user;
}

export async function changePassword(
  pool: Pool,
  caller: UserCaller,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  await assertPasswordCorrect(pool, caller.userId, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await withTransaction(pool, (client) => replacePassword(client, caller, passwordHash));
}

/** Deletes the user and the profiles that they own. Changes nothing when it refuses. */
export function deleteAccount(
  pool: Pool,
  userId: string,
  { shouldDeleteSharedProfiles }: { shouldDeleteSharedProfiles: boolean },
): Promise<void> {
  return withTransaction(pool, async (client) => {
    await lockUser(client, userId);
    // A fixed lock order keeps two members' simultaneous deletions from deadlocking.
    const profileIds = (await listProfiles(client, userId)).map(({ id }) => id).sort();
    for (const profileId of profileIds) await lockProfile(client, profileId);

    for (const { id: profileId, role } of await listProfiles(client, userId)) {
      if (role !== 'owner') {
        await endMembership(client, { profileId, userId });
      } else if (
        shouldDeleteSharedProfiles ||
        (await listMembers(client, profileId)).length === 1
      ) {
        await deleteProfile(client, profileId);
      } else {
        const message = `Profile ${profileId} has other members; transfer or delete it first`;
        throw new HttpError('shared_profiles_owned', message);
      }
    }
    await deleteUser(client, userId);
  });
}
