import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import { generateToken, hashToken } from './tokens.ts';

export const SESSION_IDLE_DAYS = 90;
const REUSE_GRACE_SECONDS = 30;

type TokenGrant = { sessionId: string; userId: string; generation: number; ttlSeconds: number };

/** Creates the session or postpones its expiry, and returns a new pair of tokens for it. */
export async function issueTokens(
  database: Queryable,
  { sessionId, userId, generation, ttlSeconds }: TokenGrant,
): Promise<{ accessToken: string; refreshToken: string }> {
  const [accessToken, refreshToken] = [generateToken(), generateToken()];
  await database.query({
    name: 'issueTokens',
    text: `WITH session AS (
       INSERT INTO sessions (id, user_id, expires_at)
       VALUES ($1, $2, now() + interval '${SESSION_IDLE_DAYS} days')
       ON CONFLICT (id) DO UPDATE SET expires_at = excluded.expires_at
     )
     INSERT INTO session_tokens
       (session_id, generation, refresh_token_hash, access_token_hash, access_token_expires_at)
     VALUES ($1, $3, $4, $5, now() + make_interval(secs => $6))`,
    values: [
      sessionId,
      userId,
      generation,
      hashToken(refreshToken),
      hashToken(accessToken),
      ttlSeconds,
    ],
  });
  return { accessToken, refreshToken };
}

type RefreshTokenState = Omit<TokenGrant, 'ttlSeconds'> & {
  isSuperseded: boolean;
  isPastGracePeriod: boolean;
};

/** Locks the token's session. Returns undefined for an unknown token or an expired session. */
export async function lockRefreshToken(
  client: PoolClient,
  refreshToken: string,
): Promise<RefreshTokenState | undefined> {
  const { rows } = await client.query<RefreshTokenState>({
    name: 'lockRefreshToken',
    text: `SELECT session_id AS "sessionId", user_id AS "userId", generation,
       superseded_at IS NOT NULL AS "isSuperseded",
       superseded_at < now() - make_interval(secs => $2) IS TRUE AS "isPastGracePeriod"
     FROM session_tokens JOIN sessions ON sessions.id = session_id
     WHERE refresh_token_hash = $1 AND expires_at > now()
     FOR UPDATE OF sessions`,
    values: [hashToken(refreshToken), REUSE_GRACE_SECONDS],
  });
  return rows[0];
}

/** Using a token proves its receipt, which supersedes the others up to its generation. */
export async function supersedeEarlierTokens(
  client: PoolClient,
  refreshToken: string,
  { sessionId, generation }: RefreshTokenState,
): Promise<void> {
  await client.query({
    name: 'supersedeEarlierTokens',
    text: `UPDATE session_tokens SET superseded_at = now()
     WHERE session_id = $1 AND generation <= $2 AND refresh_token_hash <> $3
       AND superseded_at IS NULL`,
    values: [sessionId, generation, hashToken(refreshToken)],
  });
}

export async function deleteSession(database: Queryable, refreshToken: string): Promise<void> {
  await database.query(
    `DELETE FROM sessions
     WHERE id = (SELECT session_id FROM session_tokens WHERE refresh_token_hash = $1)`,
    [hashToken(refreshToken)],
  );
}

export async function deleteOtherSessions(
  database: Queryable,
  userId: string,
  keptSessionId: string | null,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    keptSessionId,
  ]);
}
