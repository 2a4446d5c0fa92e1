import { z } from 'zod';
import { formatCode } from '../../../../domain/invites/oneTimeCode.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Job } from '../../jobs/job.ts';
import { generateCode } from '../auth/tokens.ts';
import { RESET_CODE_VALIDITY_MINUTES, storeResetCode } from './resetCodes.repository.ts';

export const SEND_RESET_CODE_JOB = 'sendPasswordResetCode';

/** `userId` is null when the requested email has no account. */
const payloadSchema = z.object({ userId: z.string().nullable() });

async function sendResetCode({ pool, mailer }: Dependencies, payload: unknown): Promise<void> {
  const { userId } = payloadSchema.parse(payload);
  const code = generateCode();
  const email = userId && (await storeResetCode(pool, userId, code));
  if (!email) return;

  await mailer.sendMail({
    to: email,
    subject: 'Your Plumtally password reset code',
    text: [
      `Your code is ${formatCode(code)}`,
      `Enter it in the app within ${RESET_CODE_VALIDITY_MINUTES} minutes to choose a new password.`,
      "If you didn't ask for it, ignore this email. Your password has not changed.",
    ].join('\n\n'),
  });
}

export function createPasswordResetJobs(dependencies: Dependencies): Job[] {
  return [{ name: SEND_RESET_CODE_JOB, run: (payload) => sendResetCode(dependencies, payload) }];
}
