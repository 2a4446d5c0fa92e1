import { expect, it } from 'vitest';
import { runPendingJobs } from './support/jobs.ts';
import { startSmtpServer } from './support/smtpServer.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const NEW_PASSWORD = 'a different password';

const smtpServer = await startSmtpServer();
const server = await startTestServer({ SMTP_URL: smtpServer.url });

function sendResetRequest(email: string) {
  return server.api.post('/auth/password-reset').send({ email });
}

/** Returns the code in the latest mail to `email`. */
async function requestCode(email: string) {
  await sendResetRequest(email).expect(204);
  await runPendingJobs(server);
  const message = smtpServer.messages.findLast(({ recipient }) => recipient === email);
  return /Your code is (\w{4} \w{4})/.exec(message?.content ?? '')?.[1];
}

function confirmReset(email: string, code?: string) {
  return server.api
    .post('/auth/password-reset/confirm')
    .send({ email, code, newPassword: NEW_PASSWORD });
}

it('sets a new password with the emailed code, in any letter case', async () => {
  const { email } = await createUser(server);

  await confirmReset(email, (await requestCode(email))?.toLowerCase()).expect(200);

  const login = await server.api.post('/auth/login').send({ email, password: NEW_PASSWORD });
  expect(login.status).toBe(200);
});

it('ends the earlier sessions', async () => {
  const user = await createUser(server);

  await confirmReset(user.email, await requestCode(user.email)).expect(200);

  expect((await user.api.get('/account')).status).toBe(401);
});

it('returns 204 for an unknown address', async () => {
  expect((await sendResetRequest('absent@example.com')).status).toBe(204);
});

it('sends no mail to an unknown address', async () => {
  expect(await requestCode('unknown@example.com')).toBeUndefined();
});

it('refuses a code that a later one replaced', async () => {
  const { email } = await createUser(server);
  const firstCode = await requestCode(email);
  await requestCode(email);

  expect((await confirmReset(email, firstCode)).body.code).toBe('invalid_reset_code');
});

it('accepts a code once', async () => {
  const { email } = await createUser(server);
  const code = await requestCode(email);
  await confirmReset(email, code).expect(200);

  expect((await confirmReset(email, code)).body.code).toBe('invalid_reset_code');
});

it('refuses an expired code', async () => {
  const { email } = await createUser(server);
  const code = await requestCode(email);
  await server.pool.query('UPDATE password_reset_codes SET expires_at = now()');

  expect((await confirmReset(email, code)).body.code).toBe('invalid_reset_code');
});

it("refuses another account's code", async () => {
  const [first, second] = await Promise.all([createUser(server), createUser(server)]);

  const response = await confirmReset(second.email, await requestCode(first.email));

  expect(response.body.code).toBe('invalid_reset_code');
});

it('refuses even the correct code after ten guesses', async () => {
  const { email } = await createUser(server);
  const code = await requestCode(email);
  await Promise.all(Array.from({ length: 10 }, () => confirmReset(email, 'ZZZZZZZZ').expect(400)));

  expect((await confirmReset(email, code)).status).toBe(429);
});

it('limits the mails to one address', async () => {
  const { email } = await createUser(server);
  await Promise.all(Array.from({ length: 5 }, () => sendResetRequest(email).expect(204)));

  expect((await sendResetRequest(email)).status).toBe(429);
});
