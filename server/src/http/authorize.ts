import type { Request } from 'express';
import { z } from 'zod';
import type { MemberRole } from '../../../domain/profiles/profile.ts';
import type { Queryable } from '../db/pool.ts';
import { findSessionAccess } from '../modules/auth/sessionAccess.repository.ts';
import { parseInput } from './defineRoute.ts';
import { idSchema } from './fieldSchemas.ts';
import { HttpError } from './HttpError.ts';

export type UserCaller = { userId: string; sessionId: string };
export type MemberCaller = UserCaller & { profileId: string; role: MemberRole };

export type CallerByAccess = {
  public: null;
  user: UserCaller;
  member: MemberCaller;
  owner: MemberCaller;
};
export type Access = keyof CallerByAccess;

export const profileParamsSchema = z.object({ profileId: idSchema });

/** The same error whether or not the profile exists, so that ids cannot be probed. */
export function createNonMemberError(): HttpError {
  return new HttpError('forbidden', 'The caller is not a member of profileId');
}

export function assertOwnerRole(role: MemberRole | null): void {
  if (role === null) throw createNonMemberError();
  if (role !== 'owner') throw new HttpError('owner_required', `role must be owner, is ${role}`);
}

export async function authorizeRequest(
  database: Queryable,
  request: Request,
  access: Access,
): Promise<CallerByAccess[Access]> {
  if (access === 'public') return null;

  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const profileId =
    access === 'user' ? null : parseInput(profileParamsSchema, request.params).profileId;
  const session = accessToken && (await findSessionAccess(database, accessToken, profileId));
  if (!session) throw new HttpError('unauthenticated', 'The access token is missing or not valid');

  const { userId, sessionId, role } = session;
  if (profileId === null) return { userId, sessionId };
  if (role === null) throw createNonMemberError();
  if (access === 'owner') assertOwnerRole(role);
  return { userId, sessionId, profileId, role };
}
