import type { Queryable } from '../db/pool.ts';
import type { Dependencies } from '../dependencies.ts';
import { SESSION_IDLE_DAYS } from '../modules/auth/sessions.repository.ts';
import type { Job } from './job.ts';

const PURGE_STATEMENTS = [
  // Cascades to every table that holds a profile's data.
  'DELETE FROM profiles WHERE deleted_at IS NOT NULL',
  'DELETE FROM sessions WHERE expires_at < now()',
  `DELETE FROM session_tokens WHERE superseded_at < now() - interval '${SESSION_IDLE_DAYS} days'`,
  'DELETE FROM password_reset_codes WHERE expires_at < now()',
  // Kept for a time, so that an old code reads as expired rather than unknown.
  `DELETE FROM invites WHERE expires_at < now() - interval '90 days'`,
  'DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000',
];

async function purgeRows(database: Queryable): Promise<void> {
  for (const statement of PURGE_STATEMENTS) await database.query(statement);
}

export function createPurgeJobs({ pool }: Dependencies): Job[] {
  return [{ name: 'purgeRows', schedule: '10 3 * * *', run: () => purgeRows(pool) }];
}
