import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { beforeEach, expect, it } from 'vitest';
import { createApp } from '../src/http/createApp.ts';
import { acceptInvite, createInviteCode, createProfile } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { buildRegistration, createUser } from './support/users.ts';

const server = await startTestServer({ INVITE_ATTEMPT_LIMIT_PER_HOUR: '2' });

function createInstance(configOverrides: object) {
  return supertest(createApp({ ...server, config: { ...server.config, ...configOverrides } }));
}

function buildCredentials(email = `${randomUUID()}@example.com`) {
  return { email, password: 'wrong password' };
}

beforeEach(async () => {
  await server.pool.query('DELETE FROM rate_limits');
});

it('counts sign-in attempts across instances', async () => {
  const limit = { AUTH_RATE_LIMIT_PER_MINUTE: 1 };
  await createInstance(limit).post('/auth/login').send(buildCredentials()).expect(401);

  const response = await createInstance(limit).post('/auth/login').send(buildCredentials());

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('limits sign-in attempts for one email from different addresses', async () => {
  const api = createInstance({ AUTH_RATE_LIMIT_PER_MINUTE: 1, TRUSTED_PROXY_COUNT: 1 });
  const logInFrom = (address: string) =>
    api.post('/auth/login').set('X-Forwarded-For', address).send(buildCredentials('a@example.com'));
  await logInFrom('192.0.2.1').expect(401);

  expect((await logInFrom('192.0.2.2')).status).toBe(429);
});

it('limits registrations, whatever address an untrusted header claims', async () => {
  const api = createInstance({ AUTH_RATE_LIMIT_PER_MINUTE: 1 });
  const registerFrom = (address: string) =>
    api.post('/auth/register').set('X-Forwarded-For', address).send(buildRegistration());
  await registerFrom('192.0.2.1').expect(201);

  expect((await registerFrom('192.0.2.2')).status).toBe(429);
});

it('refuses even a correct invite code after too many guesses', async () => {
  const code = await createInviteCode(await createProfile(await createUser(server)));
  const user = await createUser(server);
  await acceptInvite(user, 'AAAAAAAA').expect(404);
  await acceptInvite(user, 'BBBBBBBB').expect(404);

  expect((await acceptInvite(user, code)).status).toBe(429);
});

it('limits all requests from one address', async () => {
  const api = createInstance({ API_RATE_LIMIT_PER_MINUTE: 1 });
  await api.get('/profiles').expect(401);

  expect((await api.get('/profiles')).body.code).toBe('rate_limited');
});
