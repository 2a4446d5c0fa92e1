import { expect, it } from 'vitest';
import { startTestServer } from './support/testServer.ts';
import { createApiClient, createUser, type TestUser } from './support/users.ts';

const server = await startTestServer();

function sendRefresh(refreshToken: string) {
  return server.api.post('/auth/refresh').send({ refreshToken });
}

async function getAccountStatus(accessToken: string) {
  return (await createApiClient(server, accessToken).get('/account')).status;
}

/** Moves the times of the user's tokens into the past. */
async function ageTokens(user: TestUser, seconds: number) {
  await server.pool.query(
    `UPDATE session_tokens
     SET superseded_at = superseded_at - make_interval(secs => $2),
         access_token_expires_at = access_token_expires_at - make_interval(secs => $2)
     WHERE session_id IN (SELECT id FROM sessions WHERE user_id = $1)`,
    [user.id, seconds],
  );
}

async function rotateTwice(user: TestUser) {
  const first = await sendRefresh(user.refreshToken).expect(200);
  return (await sendRefresh(first.body.refreshToken).expect(200)).body;
}

it('refuses an expired access token', async () => {
  const user = await createUser(server);

  await ageTokens(user, server.config.ACCESS_TOKEN_TTL_SECONDS);

  expect(await getAccountStatus(user.accessToken)).toBe(401);
});

it('refreshes an expired access token', async () => {
  const user = await createUser(server);
  await ageTokens(user, server.config.ACCESS_TOKEN_TTL_SECONDS);

  const { body } = await sendRefresh(user.refreshToken);

  expect(await getAccountStatus(body.accessToken)).toBe(200);
});

it('keeps a refresh token valid while its successor is unused', async () => {
  const user = await createUser(server);
  await sendRefresh(user.refreshToken).expect(200);
  await ageTokens(user, 3600);

  const response = await sendRefresh(user.refreshToken);

  expect(response.status).toBe(200);
});

it('tolerates reuse just after the successor was used', async () => {
  const user = await createUser(server);
  const latest = await rotateTwice(user);

  await sendRefresh(user.refreshToken).expect(200);

  expect(await getAccountStatus(latest.accessToken)).toBe(200);
});

it('ends the session on reuse more than 30 seconds after the successor was used', async () => {
  const user = await createUser(server);
  const latest = await rotateTwice(user);
  await ageTokens(user, 31);

  await sendRefresh(user.refreshToken).expect(401);

  expect((await sendRefresh(latest.refreshToken)).status).toBe(401);
  expect(await getAccountStatus(latest.accessToken)).toBe(401);
});

it('ends the session when two parties continue from one refresh token', async () => {
  const user = await createUser(server);
  const otherBranch = await sendRefresh(user.refreshToken);
  const latest = await rotateTwice(user);
  await ageTokens(user, 31);

  await sendRefresh(otherBranch.body.refreshToken).expect(401);

  expect(await getAccountStatus(latest.accessToken)).toBe(401);
});

it('refuses both tokens after logout', async () => {
  const { accessToken, refreshToken } = await createUser(server);

  await server.api.post('/auth/logout').send({ refreshToken }).expect(204);

  expect(await getAccountStatus(accessToken)).toBe(401);
  expect((await sendRefresh(refreshToken)).status).toBe(401);
});

it('refuses to refresh an expired session', async () => {
  const user = await createUser(server);
  await server.pool.query('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [user.id]);

  const response = await sendRefresh(user.refreshToken);

  expect(response.body.code).toBe('invalid_refresh_token');
});
