import type { Queryable } from '../../db/pool.ts';
import { hashToken } from '../auth/tokens.ts';
import type { ProfileMember } from '../profiles/profileAccess.ts';

const AUTHORIZATION_VALIDITY_MINUTES = 15;

export async function saveAuthorization(
  database: Queryable,
  { profileId, userId }: ProfileMember,
  { state, codeVerifier }: { state: string; codeVerifier: string },
): Promise<void> {
  await database.query(
    `INSERT INTO google_health_authorizations
       (profile_id, user_id, state_hash, code_verifier, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))
     ON CONFLICT (profile_id, user_id) DO UPDATE
     SET state_hash = excluded.state_hash, code_verifier = excluded.code_verifier,
         expires_at = excluded.expires_at`,
    [profileId, userId, hashToken(state), codeVerifier, AUTHORIZATION_VALIDITY_MINUTES],
  );
}

/** Returns the code verifier once, and only to the member who started the flow. */
export async function consumeAuthorization(
  database: Queryable,
  { profileId, userId }: ProfileMember,
  state: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ codeVerifier: string }>(
    `DELETE FROM google_health_authorizations
     WHERE profile_id = $1 AND user_id = $2 AND state_hash = $3 AND expires_at > now()
     RETURNING code_verifier AS "codeVerifier"`,
    [profileId, userId, hashToken(state)],
  );
  return rows[0]?.codeVerifier;
}

export async function deleteExpiredAuthorizations(database: Queryable): Promise<void> {
  await database.query('DELETE FROM google_health_authorizations WHERE expires_at <= now()');
}
