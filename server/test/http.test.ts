import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createApp } from '../src/http/createApp.ts';
import { startTestServer } from './support/testServer.ts';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const server = await startTestServer();

it('names the body when it is not JSON', async () => {
  const response = await server.api.post('/auth/login').type('json').send('{"email":');

  expect(response.status).toBe(400);
  expect(response.body.fields).toHaveProperty('body');
});

it('returns 413 with the limit for an oversized body', async () => {
  const response = await server.api.post('/auth/login').send({ email: 'x'.repeat(600_000) });

  expect(response.status).toBe(413);
  expect(response.body.message).toContain('524288 bytes');
});

it('returns 400 for an invalid escape in the path', async () => {
  expect((await server.api.get('/profiles/%E0%A4%A')).status).toBe(400);
});

it('returns the error shape for an unknown route', async () => {
  expect((await server.api.get('/unknown')).body.code).toBe('not_found');
});

it.each([
  ['development', PREVIEW_ORIGIN, PREVIEW_ORIGIN],
  ['development', 'https://example.com', undefined],
  ['production', PREVIEW_ORIGIN, undefined],
] as const)('in %s, answers the origin %s with %s', async (NODE_ENV, origin, expectedOrigin) => {
  const app = createApp({ ...server, config: { ...server.config, NODE_ENV } });

  const response = await supertest(app).get('/health').set('Origin', origin);

  expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
});
