import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import { hashToken } from '../auth/tokens.ts';

export const RESET_CODE_VALIDITY_MINUTES = 30;

/** Replaces the user's earlier code. Returns their email, or undefined if the account is gone. */
export async function storeResetCode(
  database: Queryable,
  userId: string,
  code: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ email: string }>(
    `INSERT INTO password_reset_codes (user_id, code_hash, expires_at)
     SELECT id, $2, now() + make_interval(mins => $3) FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at
     RETURNING (SELECT email FROM users WHERE id = $1)`,
    [userId, hashToken(code), RESET_CODE_VALIDITY_MINUTES],
  );
  return rows[0]?.email;
}

/** Uses up a valid code and returns its user's id. */
export async function consumeResetCode(
  database: Queryable,
  email: string,
  code: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ userId: string }>(
    `DELETE FROM password_reset_codes USING users
     WHERE users.id = user_id AND email = $1 AND code_hash = $2 AND expires_at > now()
     RETURNING user_id AS "userId"`,
    [email, hashToken(code)],
  );
  return rows[0]?.userId;
}

export async function deleteResetCode(client: PoolClient, userId: string): Promise<void> {
  await client.query('DELETE FROM password_reset_codes WHERE user_id = $1', [userId]);
}
