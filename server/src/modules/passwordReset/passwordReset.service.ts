import type { Pool } from 'pg';
import { withTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/HttpError.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { replacePassword } from '../account/account.service.ts';
import { findLogin } from '../account/users.repository.ts';
import type { Session } from '../auth/auth.schemas.ts';
import { startSession } from '../auth/auth.service.ts';
import { hashPassword } from '../auth/passwords.ts';
import { SEND_RESET_CODE_JOB } from './passwordReset.jobs.ts';
import { consumeResetCode } from './resetCodes.repository.ts';

/** Does the same work for an unknown email, so that timing does not reveal an account. */
export async function requestResetCode(pool: Pool, email: string): Promise<void> {
  const login = await findLogin(pool, email);
  await enqueueJob(pool, SEND_RESET_CODE_JOB, { userId: login?.userId ?? null });
}

export async function resetPassword(
  { pool, config }: Dependencies,
  { email, code, newPassword }: { email: string; code: string; newPassword: string },
): Promise<Session> {
  const userId = await consumeResetCode(pool, email, code);
  if (!userId) throw new HttpError('invalid_reset_code', 'code is incorrect, used or expired');

  const passwordHash = await hashPassword(newPassword);
  return withTransaction(pool, async (client) => {
    const user = await replacePassword(client, { userId, sessionId: null }, passwordHash);
    return startSession(client, config, user);
  });
}
