import { expect, it } from 'vitest';
import { revokeRestoredCredentials } from '../src/modules/sync/epoch.repository.ts';
import { acceptInvite, createInviteCode, createProfile } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const server = await startTestServer();

it('ends a session that the backup holds', async () => {
  const { refreshToken } = await createUser(server);

  await revokeRestoredCredentials(server.pool);

  expect((await server.api.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
});

it('revokes an invite that is open in the backup', async () => {
  const code = await createInviteCode(await createProfile(await createUser(server)));

  await revokeRestoredCredentials(server.pool);

  expect((await acceptInvite(await createUser(server), code)).body.code).toMatch(/^invite_/);
});
