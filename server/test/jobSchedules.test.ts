import { run as startWorker } from 'graphile-worker';
import { expect, it, onTestFinished } from 'vitest';
import { createWorkerOptions } from '../src/jobs/workerOptions.ts';
import { createProfile } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const server = await startTestServer();

it('runs the daily purge that fell due while no instance was running', async () => {
  const profile = await createProfile(await createUser(server));
  await profile.owner.api.delete(profile.path).expect(204);
  await server.pool.query(
    `INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since)
     VALUES ('purgeRows', now() - interval '2 days')`,
  );

  const worker = await startWorker(createWorkerOptions(server));
  onTestFinished(() => worker.stop());

  const countProfiles = async () => (await server.pool.query('SELECT FROM profiles')).rowCount;
  await expect.poll(countProfiles).toBe(0);
});
