import { expect, it } from 'vitest';
import { runPendingJobs } from './support/jobs.ts';
import { buildInput, OPERATIONS, sendOperation } from './support/operations.ts';
import { createProfile } from './support/profiles.ts';
import { startSmtpServer } from './support/smtpServer.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser, TEST_PASSWORD } from './support/users.ts';

const SENTINEL = 'sentinel';

const smtpServer = await startSmtpServer();
const server = await startTestServer({ LOG_LEVEL: 'debug', SMTP_URL: smtpServer.url });

it.each(OPERATIONS)('logs only the route and outcome of $title', async (operation) => {
  const user = await createUser(server);
  const profile = await createProfile(user);
  const route = operation.path.replaceAll(/{(\w+)}/g, ':$1');
  server.logLines.length = 0;

  await sendOperation(user.api, operation, buildInput(operation, profile.id, SENTINEL));

  await expect.poll(() => server.logLines.join()).toContain(`"route":"${route}"`);
  const secrets = [
    SENTINEL,
    TEST_PASSWORD,
    user.accessToken,
    user.email,
    '127.0.0.1',
    '2001-02-03',
  ];
  expect(secrets.filter((secret) => server.logLines.join().includes(secret))).toEqual([]);
});

it('logs a database error without the row that caused it', async () => {
  const profile = await createProfile(await createUser(server));
  await server.pool.query(
    'ALTER TABLE diagnoses ADD CONSTRAINT refuse_all CHECK (false) NOT VALID',
  );

  const response = await profile.owner.api
    .put(`${profile.path}/diagnoses/${profile.id}`)
    .send({ name: SENTINEL });

  expect(response.body.code).toBe('internal_error');
  await expect.poll(() => server.logLines.join()).toContain('refuse_all');
  expect(server.logLines.join()).not.toContain(SENTINEL);
  await server.pool.query('ALTER TABLE diagnoses DROP CONSTRAINT refuse_all');
});

it('logs a refused mail without its address', async () => {
  const { email } = await createUser(server, { email: `${SENTINEL}@refused.example` });
  await server.api.post('/auth/password-reset').send({ email }).expect(204);

  await runPendingJobs(server);

  expect(server.logLines.join()).toContain('Delivery through SMTP_URL failed');
  expect(server.logLines.join()).not.toContain(SENTINEL);
});
