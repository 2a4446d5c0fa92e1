import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { resolveServerPath } from '../src/config/serverPaths.ts';
import { replaceDatabaseName } from '../src/db/createDatabase.ts';
import { createProfile } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const server = await startTestServer();

function spawnServer(databaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: resolveServerPath('.'),
    env: {
      NODE_ENV: 'test',
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

it('exits with one line that names DATABASE_URL when it cannot connect', async () => {
  const child = spawnServer(replaceDatabaseName(server.config.DATABASE_URL, 'plumtally_missing'));

  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect(errorOutput).toMatch(/^.*DATABASE_URL.*\n$/);
  expect(exitCode).toBe(1);
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const profile = await createProfile(await createUser(server));
  const child = spawnServer(server.config.DATABASE_URL);
  const logEntries: { msg: string; port?: number }[] = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
  const findPort = () => logEntries.find(({ port }) => port)?.port;
  await expect.poll(findPort).toBeDefined();

  const lockHolder = await server.pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE diagnoses');
  const pendingResponse = supertest(`http://127.0.0.1:${findPort()}`)
    .get(`${profile.path}/diagnoses`)
    .auth(profile.owner.accessToken, { type: 'bearer' })
    .then((response) => response.status);
  const countBlockedQueries = async () =>
    (
      await lockHolder.query(
        `SELECT FROM pg_locks WHERE NOT granted AND relation = 'diagnoses'::regclass`,
      )
    ).rowCount;
  await expect.poll(countBlockedQueries).toBeGreaterThan(0);

  const exit = once(child, 'exit');
  child.kill('SIGTERM');
  await expect.poll(() => JSON.stringify(logEntries)).toContain('shutting down');
  await lockHolder.query('COMMIT');
  lockHolder.release();

  expect(await pendingResponse).toBe(200);
  expect(await exit).toEqual([0, null]);
});
