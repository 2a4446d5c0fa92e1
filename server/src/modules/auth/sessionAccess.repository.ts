import type { MemberRole } from '../../../../domain/profiles/profile.ts';
import type { Queryable } from '../../db/pool.ts';
import { hashToken } from './tokens.ts';

type SessionAccess = { userId: string; sessionId: string; role: MemberRole | null };

/** Runs on every signed-in request, so it checks the token and the membership in one query. */
export async function findSessionAccess(
  database: Queryable,
  accessToken: string,
  profileId: string | null,
): Promise<SessionAccess | undefined> {
  const { rows } = await database.query<SessionAccess>({
    name: 'findSessionAccess',
    text: `SELECT sessions.user_id AS "userId", sessions.id AS "sessionId", memberships.role
           FROM session_tokens
           JOIN sessions ON sessions.id = session_tokens.session_id
           LEFT JOIN memberships
             ON memberships.profile_id = $2 AND memberships.user_id = sessions.user_id
           WHERE access_token_hash = $1 AND access_token_expires_at > now()`,
    values: [hashToken(accessToken), profileId],
  });
  return rows[0];
}
