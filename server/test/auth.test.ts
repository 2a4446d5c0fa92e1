import { expect, it } from 'vitest';
import { getBirthDate } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { buildRegistration, createUser, TEST_PASSWORD } from './support/users.ts';

const server = await startTestServer();

function sendRegistration(overrides: object) {
  return server.api.post('/auth/register').send(buildRegistration(overrides));
}

function logIn(email: string, password: string) {
  return server.api.post('/auth/login').send({ email, password });
}

it('refuses a 12-year-old with the guardian message', async () => {
  const response = await sendRegistration({ birthDate: getBirthDate(12) });

  expect(response.status).toBe(403);
  expect(response.body.message).toBe('Ask a parent or guardian to set up your profile.');
});

it('registers a 13-year-old', async () => {
  const birthDate = getBirthDate(13);

  const response = await sendRegistration({ birthDate });

  expect(response.body.user).toMatchObject({ birthDate, name: null });
});

it('refuses an email that is taken in another letter case', async () => {
  const { email } = await createUser(server);

  const response = await sendRegistration({ email: email.toUpperCase() });

  expect(response.body.code).toBe('email_taken');
});

it.each([
  ['email', 'parent'],
  ['password', 'short'],
  ['birthDate', '2001-02-30'],
])('names the field %s when it is invalid', async (field, value) => {
  const response = await sendRegistration({ [field]: value });

  expect(Object.keys(response.body.fields)).toEqual([field]);
});

it('stores the password as an Argon2id hash', async () => {
  const user = await createUser(server);

  const { rows } = await server.pool.query('SELECT * FROM users WHERE id = $1', [user.id]);

  expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
});

it('signs in with the email in any letter case and with spaces around it', async () => {
  const user = await createUser(server);

  const response = await logIn(` ${user.email.toUpperCase()} `, TEST_PASSWORD);

  expect(response.body.user.id).toBe(user.id);
});

it('accepts an accented password in either Unicode form', async () => {
  const { email } = await createUser(server, { password: 'crème brûlée'.normalize('NFC') });

  const response = await logIn(email, 'crème brûlée'.normalize('NFD'));

  expect(response.status).toBe(200);
});

it('answers a wrong password and an unknown email alike', async () => {
  const { email } = await createUser(server);

  const wrongPassword = await logIn(email, 'wrong password');
  const unknownEmail = await logIn('unknown@example.com', TEST_PASSWORD);

  expect(wrongPassword.status).toBe(401);
  expect(wrongPassword.body).toEqual(unknownEmail.body);
});
