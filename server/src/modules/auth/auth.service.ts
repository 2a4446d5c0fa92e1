import { randomUUID } from 'node:crypto';
import { getLatestCurrentDate } from '../../../../domain/dates/futureDates.ts';
import { canHoldAccount } from '../../../../domain/profiles/age.ts';
import type { Config } from '../../config/config.ts';
import type { Queryable } from '../../db/pool.ts';
import { withTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { User } from '../account/account.schemas.ts';
import {
  findLogin,
  getUser,
  insertUser,
  lockUser,
  type Login,
} from '../account/users.repository.ts';
import type { Credentials, Registration, Session } from './auth.schemas.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import {
  deleteSession,
  issueTokens,
  lockRefreshToken,
  supersedeEarlierTokens,
} from './sessions.repository.ts';

export async function startSession(
  database: Queryable,
  config: Config,
  user: User,
): Promise<Session> {
  const tokens = await issueTokens(database, {
    sessionId: randomUUID(),
    userId: user.id,
    generation: 0,
    ttlSeconds: config.ACCESS_TOKEN_TTL_SECONDS,
  });
  return { ...tokens, user };
}

export async function registerUser(
  { pool, config }: Dependencies,
  { password, ...details }: Registration,
): Promise<Session> {
  if (!canHoldAccount(details.birthDate, getLatestCurrentDate(new Date()))) {
    throw new HttpError('under_minimum_age', 'Ask a parent or guardian to set up your profile.');
  }
  const user = await insertUser(pool, details, await hashPassword(password));
  if (!user) throw new HttpError('email_taken', 'An account with this email exists');
  return startSession(pool, config, user);
}

function createCredentialsError(): HttpError {
  return new HttpError('invalid_credentials', 'email or password is incorrect');
}

export async function verifyCredentials(
  database: Queryable,
  { email, password }: Credentials,
): Promise<Login> {
  const login = await findLogin(database, email);
  const isPasswordCorrect = await verifyPassword(login?.passwordHash, password);
  if (!login || !isPasswordCorrect) throw createCredentialsError();
  return login;
}

export async function logInUser(
  { pool, config }: Dependencies,
  credentials: Credentials,
): Promise<Session> {
  const login = await verifyCredentials(pool, credentials);
  return withTransaction(pool, async (client) => {
    // A password change during the slow verification must not leave this session valid.
    const user = await lockUser(client, login.userId);
    const currentLogin = await findLogin(client, user.email);
    if (currentLogin?.passwordHash !== login.passwordHash) throw createCredentialsError();
    return startSession(client, config, user);
  });
}

/**
 * A refresh token stays valid until its successor is used, so a lost response signs nobody out.
 * Reuse after the grace period means that two parties hold the token, and ends the session.
 */
export async function refreshSession(
  { pool, config }: Dependencies,
  refreshToken: string,
): Promise<Session> {
  const session = await withTransaction(pool, async (client) => {
    const token = await lockRefreshToken(client, refreshToken);
    if (!token || token.isPastGracePeriod) {
      await deleteSession(client, refreshToken);
      return null;
    }

    if (!token.isSuperseded) await supersedeEarlierTokens(client, refreshToken, token);
    const tokens = await issueTokens(client, {
      ...token,
      generation: token.generation + 1,
      ttlSeconds: config.ACCESS_TOKEN_TTL_SECONDS,
    });
    return { ...tokens, user: await getUser(client, token.userId) };
  });

  // Thrown after the commit, which a session's deletion needs.
  if (!session) throw new HttpError('invalid_refresh_token', 'refreshToken is not valid');
  return session;
}
