import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { TestServer } from './testServer.ts';

export const TEST_PASSWORD = 'correct horse battery';

/** Returns a client that sends `accessToken` with every request. */
export function createApiClient(server: TestServer, accessToken: string) {
  return supertest.agent(server.httpServer).auth(accessToken, { type: 'bearer' });
}

export function buildRegistration(overrides: object = {}) {
  const email = `${randomUUID()}@example.com`;
  return { email, password: TEST_PASSWORD, birthDate: '1988-04-12', ...overrides };
}

export async function createUser(server: TestServer, overrides: object = {}) {
  const registration = buildRegistration(overrides);
  const { body } = await server.api.post('/auth/register').send(registration).expect(201);
  return {
    id: body.user.id as string,
    email: registration.email,
    accessToken: body.accessToken as string,
    refreshToken: body.refreshToken as string,
    api: createApiClient(server, body.accessToken),
  };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;
