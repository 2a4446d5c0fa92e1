import {
  Logger as WorkerLogger,
  parseCronItems,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { Dependencies } from '../dependencies.ts';
import { MAX_JOB_ATTEMPT_COUNT, type Job } from './job.ts';
import { createJobs } from './jobs.ts';

const CONCURRENCY = 2;
/** An occurrence missed while no instance was running still runs, if it is this recent. */
const BACKFILL_PERIOD_MS = 24 * 3_600_000;

function createTask(job: Job, logger: Logger): Task {
  return (payload) =>
    job.run(payload).catch((error: unknown) => {
      logger.error({ err: error, job: job.name }, 'Job failed');
      // The queue stores and logs the message, so it gets one without the original's values.
      throw new Error(`Job ${job.name} failed; see the log`);
    });
}

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const { config, logger } = dependencies;
  const jobs = createJobs(dependencies);
  const options = { backfillPeriod: BACKFILL_PERIOD_MS, maxAttempts: MAX_JOB_ATTEMPT_COUNT };

  return {
    connectionString: config.DATABASE_URL,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY + 1,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      logger[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, logger)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? { task: name, match: schedule, options } : [],
      ),
    ),
  };
}
