import { expect, it } from 'vitest';
import { createProfile } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { createApiClient, createUser, TEST_PASSWORD, type TestUser } from './support/users.ts';

const NEW_PASSWORD = 'a different password';

const server = await startTestServer();

function logIn({ email }: TestUser, password: string) {
  return server.api.post('/auth/login').send({ email, password });
}

function changePassword(user: TestUser, currentPassword = TEST_PASSWORD) {
  return user.api.put('/account/password').send({ currentPassword, newPassword: NEW_PASSWORD });
}

it('shows a changed name to the care team', async () => {
  const profile = await createProfile(await createUser(server));

  await profile.owner.api.put('/account').send({ name: ' Parent ' }).expect(200);

  const response = await profile.owner.api.get(`${profile.path}/members`);
  expect(response.body.items).toMatchObject([{ name: 'Parent' }]);
});

it('clears the name when it is set to empty text', async () => {
  const user = await createUser(server, { name: 'Parent' });

  expect((await user.api.put('/account').send({ name: ' ' })).body.name).toBeNull();
});

it('accepts only the new password after a change', async () => {
  const user = await createUser(server);

  await changePassword(user).expect(204);

  expect((await logIn(user, TEST_PASSWORD)).status).toBe(401);
  expect((await logIn(user, NEW_PASSWORD)).status).toBe(200);
});

it('ends only the other sessions when the password changes', async () => {
  const user = await createUser(server);
  const otherDevice = createApiClient(server, (await logIn(user, TEST_PASSWORD)).body.accessToken);

  await changePassword(user).expect(204);

  expect((await otherDevice.get('/account')).status).toBe(401);
  expect((await user.api.get('/account')).status).toBe(200);
});

it('requires the current password for a change', async () => {
  const response = await changePassword(await createUser(server), 'wrong password');

  expect(response).toMatchObject({ status: 403, body: { code: 'incorrect_password' } });
});
