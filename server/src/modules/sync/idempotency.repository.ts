import type { PoolClient } from 'pg';

export type IdempotentRequest = { profileId: string; userId: string; idempotencyKey?: string };

/** Parameters: profile id, user id, and the key or null. Inserts no row for a repeated key. */
export const CLAIM_KEY_STATEMENT = `
  INSERT INTO idempotency_keys (profile_id, user_id, key)
  SELECT $1::uuid, $2::uuid, $3::text WHERE $3::text IS NOT NULL
  ON CONFLICT DO NOTHING`;

/**
 * Returns false when the request is a replay. Call it before locking the profile row, as record
 * writes do: the opposite order can deadlock.
 */
export async function claimIdempotencyKey(
  client: PoolClient,
  { profileId, userId, idempotencyKey }: IdempotentRequest,
): Promise<boolean> {
  if (idempotencyKey === undefined) return true;
  const { rowCount } = await client.query(CLAIM_KEY_STATEMENT, [profileId, userId, idempotencyKey]);
  return rowCount === 1;
}
