import { runOnce } from 'graphile-worker';
import { enqueueJob } from '../../src/jobs/job.ts';
import { createWorkerOptions } from '../../src/jobs/workerOptions.ts';
import type { TestServer } from './testServer.ts';

/** Runs the queued jobs that are due, as the server's worker would. */
export function runPendingJobs(server: TestServer) {
  return runOnce(createWorkerOptions(server));
}

export async function runJob(server: TestServer, name: string, payload: object = {}) {
  await enqueueJob(server.pool, name, payload);
  await runPendingJobs(server);
}
