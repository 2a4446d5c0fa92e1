import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addMember, createProfile } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { buildRegistration, createUser, TEST_PASSWORD, type TestUser } from './support/users.ts';

const CONFIRMED = { password: TEST_PASSWORD, confirmation: 'delete' };

const server = await startTestServer();

describe('DELETE /account', () => {
  function deleteAccount(user: TestUser, overrides: object = {}) {
    return user.api.delete('/account').send({ ...CONFIRMED, ...overrides });
  }

  it.each([
    [{ password: 'wrong password' }, 'incorrect_password'],
    [{ confirmation: 'yes' }, 'invalid_request'],
  ])('refuses %j', async (overrides, expectedCode) => {
    const response = await deleteAccount(await createUser(server), overrides);

    expect(response.body.code).toBe(expectedCode);
  });

  it('ends access at once', async () => {
    const user = await createUser(server);
    await createProfile(user);

    await deleteAccount(user).expect(204);

    expect((await user.api.get('/profiles')).status).toBe(401);
  });

  it('frees the email for a new account', async () => {
    const user = await createUser(server);
    await deleteAccount(user).expect(204);

    const registration = buildRegistration({ email: user.email });

    expect((await server.api.post('/auth/register').send(registration)).status).toBe(201);
  });

  it('deletes nothing while the user owns a shared profile', async () => {
    const user = await createUser(server);
    await createProfile(user);
    await addMember(server, await createProfile(user));

    const response = await deleteAccount(user);

    expect(response.body.code).toBe('shared_profiles_owned');
    expect((await user.api.get('/profiles')).body.items).toHaveLength(2);
  });

  it("keeps the user's entries in another's profile, without their name", async () => {
    const profile = await createProfile(await createUser(server));
    const caregiver = await addMember(server, profile);
    await caregiver.api.put(`${profile.path}/diagnoses/${randomUUID()}`).send({ name: 'Asthma' });

    await deleteAccount(caregiver).expect(204);

    const { body } = await profile.owner.api.get(`${profile.path}/changes`);
    expect(body.items).toMatchObject([{ record: { name: 'Asthma', authorUserId: null } }]);
    expect(JSON.stringify(body)).not.toContain(caregiver.id);
  });
});

describe('the web pages', () => {
  function submitForm(email: string, overrides: object = {}) {
    return server.api
      .post('/delete-account')
      .type('form')
      .send({ email, ...CONFIRMED, ...overrides });
  }

  it.each(['/privacy', '/delete-account'])('serves %s with the contact address', async (path) => {
    const response = await server.api.get(path).expect('Content-Type', /html/);

    expect(response.text).toContain(server.config.CONTACT_EMAIL);
  });

  it('deletes an account from the form', async () => {
    const user = await createUser(server);

    await submitForm(user.email).expect(200);

    expect((await user.api.get('/account')).status).toBe(401);
  });

  it.each([{ password: 'wrong' }, { confirmation: '' }])(
    'deletes nothing with %j',
    async (overrides) => {
      const user = await createUser(server);

      const response = await submitForm(user.email, overrides);

      expect(response.text).toContain('Nothing was deleted');
      expect((await user.api.get('/account')).status).toBe(200);
    },
  );

  it('shows typed markup as text', async () => {
    expect((await submitForm('"><b>')).text).toContain('value="&#34;&#62;&#60;b&#62;"');
  });

  it('asks the owner of a shared profile whether to delete it', async () => {
    const profile = await createProfile(await createUser(server));
    await addMember(server, profile);

    const response = await submitForm(profile.owner.email).expect(409);

    expect(response.text).toContain('name="deleteSharedProfiles"');
  });

  it('deletes a shared profile when deleteSharedProfiles is on', async () => {
    const profile = await createProfile(await createUser(server));
    const caregiver = await addMember(server, profile);

    await submitForm(profile.owner.email, { deleteSharedProfiles: 'on' }).expect(200);

    expect((await caregiver.api.get('/profiles')).body.items).toEqual([]);
  });
});
