import { expect, it } from 'vitest';
import { startTestServer } from './support/testServer.ts';

const server = await startTestServer();

it.each(['/health', '/health/ready'])('answers GET %s without a token', async (path) => {
  const response = await server.api.get(path);

  expect(response.body).toEqual({ status: 'ok' });
});

it('answers again after the database closes every connection', async () => {
  await server.api.get('/health/ready').expect(200);

  const termination = server.pool.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database()',
  );

  await expect(termination).rejects.toThrow();
  await expect.poll(async () => (await server.api.get('/health/ready')).status).toBe(200);
});
