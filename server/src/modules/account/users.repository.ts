import type { PoolClient } from 'pg';
import type { Queryable } from '../../db/pool.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { User } from './account.schemas.ts';

const USER_COLUMNS = 'id, email, name, birth_date AS "birthDate", created_at AS "createdAt"';

async function queryUser(database: Queryable, text: string, values: unknown[]): Promise<User> {
  const { rows } = await database.query<User>(text, values);
  if (!rows[0]) throw new HttpError('unauthenticated', 'The account was deleted');
  return rows[0];
}

export function getUser(database: Queryable, userId: string): Promise<User> {
  return queryUser(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

/** Orders changes to the user's password and memberships. Lock the user before any profile. */
export function lockUser(client: PoolClient, userId: string): Promise<User> {
  const statement = `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`;
  return queryUser(client, statement, [userId]);
}

export function updateUserName(
  database: Queryable,
  userId: string,
  name: string | null,
): Promise<User> {
  const statement = `UPDATE users SET name = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`;
  return queryUser(database, statement, [userId, name]);
}

export function updatePasswordHash(
  database: Queryable,
  userId: string,
  passwordHash: string,
): Promise<User> {
  const statement = `UPDATE users SET password_hash = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`;
  return queryUser(database, statement, [userId, passwordHash]);
}

/** Returns undefined when the email is taken. */
export async function insertUser(
  database: Queryable,
  { email, name, birthDate }: Pick<User, 'email' | 'name' | 'birthDate'>,
  passwordHash: string,
): Promise<User | undefined> {
  const { rows } = await database.query<User>(
    `INSERT INTO users (email, name, birth_date, password_hash) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING RETURNING ${USER_COLUMNS}`,
    [email, name, birthDate, passwordHash],
  );
  return rows[0];
}

export type Login = { userId: string; passwordHash: string };

export async function findLogin(database: Queryable, email: string): Promise<Login | undefined> {
  const { rows } = await database.query<Login>(
    'SELECT id AS "userId", password_hash AS "passwordHash" FROM users WHERE email = $1',
    [email],
  );
  return rows[0];
}

/** Also ends the user's sessions and clears their id from the records that they wrote. */
export async function deleteUser(client: PoolClient, userId: string): Promise<void> {
  await client.query('DELETE FROM users WHERE id = $1', [userId]);
}
