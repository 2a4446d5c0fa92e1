import type { Queryable } from '../db/pool.ts';

export type Job = {
  name: string;
  /** A cron expression in UTC. One instance runs each occurrence. */
  schedule?: string;
  /** A rejection is retried with backoff, so the job must be safe to repeat. */
  run: (payload: unknown) => Promise<void>;
};

export const MAX_JOB_ATTEMPT_COUNT = 10;

/** Inside a transaction, the job is queued only if the transaction commits. */
export async function enqueueJob(
  database: Queryable,
  name: string,
  payload: object,
): Promise<void> {
  await database.query({
    name: 'enqueueJob',
    text: 'SELECT FROM graphile_worker.add_job($1, $2, max_attempts => $3)',
    values: [name, JSON.stringify(payload), MAX_JOB_ATTEMPT_COUNT],
  });
}
