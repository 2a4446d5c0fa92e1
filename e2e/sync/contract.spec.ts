import { randomUUID } from 'node:crypto';
import { createInMemoryServer } from '../../dev/app/inMemoryServer/inMemoryServer.ts';
import { buildFoodEntry, buildRegistration } from '../../dev/testing/factories.ts';
import { expect, test } from '../support/test.ts';

const MINIMAL_PROFILE = { name: 'Maya', birthDate: '2018-05-20', condition: 'PKU' };

/** Registers a user with one profile on the in-memory or the real server. */
async function createCaller({ apiUrl, fetch }) {
  async function sendRequest(
    method,
    path,
    { body, key, token = session?.accessToken }: Options = {},
  ) {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(key && { 'Idempotency-Key': key }),
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }

  let session = null;
  const registration = buildRegistration();
  session = (await sendRequest('POST', '/auth/register', { body: registration })).body;
  const profilePath = `/profiles/${randomUUID()}`;
  const profile = (await sendRequest('PUT', profilePath, { body: MINIMAL_PROFILE })).body;
  const entryId = randomUUID();
  const entryPath = `${profilePath}/food-entries/${entryId}`;
  const putEntry = (grams, key?) =>
    sendRequest('PUT', entryPath, { body: buildFoodEntry({ grams }), key });
  return { sendRequest, registration, session, profile, profilePath, entryId, entryPath, putEntry };
}

type Options = { body?: object; key?: string; token?: string };

for (const serverName of ['in-memory', 'real']) {
  const contractTest = test.extend<{ network; caller: Awaited<ReturnType<typeof createCaller>> }>({
    network: ({ backend }, use) =>
      use(serverName === 'real' ? { apiUrl: backend.apiUrl, fetch } : createInMemoryServer()),
    caller: async ({ network }, use) => use(await createCaller(network)),
  });

  contractTest.describe(`the ${serverName} server`, () => {
    contractTest('refuses a wrong password', async ({ caller }) => {
      const body = { email: caller.registration.email, password: 'another password' };

      const response = await caller.sendRequest('POST', '/auth/login', { body });

      expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    });

    contractTest('refuses an unknown access token', async ({ caller }) => {
      const response = await caller.sendRequest('GET', '/profiles', { token: 'unknown' });

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
    });

    contractTest('issues a working access token on refresh', async ({ caller }) => {
      const { refreshToken, user } = caller.session;

      const { body } = await caller.sendRequest('POST', '/auth/refresh', {
        body: { refreshToken },
      });

      expect(body.user).toEqual(user);
      expect(
        (await caller.sendRequest('GET', '/profiles', { token: body.accessToken })).status,
      ).toBe(200);
    });

    contractTest('refuses a refresh after logout', async ({ caller }) => {
      const body = { refreshToken: caller.session.refreshToken };
      await caller.sendRequest('POST', '/auth/logout', { body });

      const response = await caller.sendRequest('POST', '/auth/refresh', { body });

      expect(response).toMatchObject({ status: 401, body: { code: 'invalid_refresh_token' } });
    });

    contractTest('lists a new profile with its defaults', async ({ caller }) => {
      const { body } = await caller.sendRequest('GET', '/profiles');

      expect(body.items).toEqual([caller.profile]);
      expect(caller.profile).toMatchObject({
        ...MINIMAL_PROFILE,
        role: 'owner',
        ownerUserId: caller.session.user.id,
        trackedNutrients: ['phe_mg'],
        researchOptIn: false,
      });
    });

    contractTest('answers a non-member with 403', async ({ caller, network }) => {
      const nonMember = await createCaller(network);

      const response = await nonMember.sendRequest('PUT', caller.entryPath, {
        body: buildFoodEntry(),
      });

      expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
    });

    contractTest('does not create a deleted profile again', async ({ caller }) => {
      await caller.sendRequest('DELETE', caller.profilePath);

      const response = await caller.sendRequest('PUT', caller.profilePath, {
        body: MINIMAL_PROFILE,
      });

      expect(response.status).toBe(403);
    });

    contractTest('answers a write with the record and its metadata', async ({ caller }) => {
      const { body } = await caller.putEntry(100);

      expect(body).toEqual({
        ...buildFoodEntry(),
        id: caller.entryId,
        profileId: caller.profile.id,
        version: expect.any(Number),
        authorUserId: caller.session.user.id,
        updatedByUserId: caller.session.user.id,
        createdAt: expect.any(String),
        updatedAt: expect.any(String),
      });
    });

    contractTest('answers a replay with the later edit', async ({ caller }) => {
      const key = randomUUID();
      await caller.putEntry(1, key);
      const laterEdit = await caller.putEntry(2);

      expect(await caller.putEntry(1, key)).toEqual(laterEdit);
    });

    contractTest('answers a replay with the later deletion', async ({ caller }) => {
      const key = randomUUID();
      await caller.putEntry(1, key);
      const { version } = (await caller.sendRequest('DELETE', caller.entryPath)).body;

      const { body } = await caller.putEntry(1, key);

      expect(body).toEqual({ id: caller.entryId, version, deleted: true });
    });

    contractTest('restores a deleted record at a higher version', async ({ caller }) => {
      const tombstone = (await caller.sendRequest('DELETE', caller.entryPath)).body;

      const { body } = await caller.putEntry(1);

      expect(body.version).toBeGreaterThan(tombstone.version);
    });

    contractTest('pages through records and tombstones in version order', async ({ caller }) => {
      const { sendRequest, profilePath, session } = caller;
      const record = (await caller.putEntry(1)).body;
      const tombstone = (await sendRequest('DELETE', `${profilePath}/diagnoses/${randomUUID()}`))
        .body;
      const getPage = async (cursor) =>
        (await sendRequest('GET', `${profilePath}/changes?limit=1&cursor=${cursor}`)).body;

      const firstPage = await getPage('');
      const secondPage = await getPage(firstPage.cursor);

      expect(firstPage).toMatchObject({
        items: [{ collection: 'food-entries', id: record.id, version: record.version, record }],
        members: [{ userId: session.user.id, name: 'Alex', role: 'owner' }],
        authors: [{ userId: session.user.id, name: 'Alex' }],
        hasMore: true,
        isReset: false,
      });
      expect(secondPage).toMatchObject({
        items: [{ collection: 'diagnoses', id: tombstone.id, record: null }],
        hasMore: false,
      });
      expect((await getPage(secondPage.cursor)).items).toEqual([]);
    });

    contractTest('answers a consent withdrawal with the profile', async ({ caller }) => {
      const path = `${caller.profilePath}/research-consent`;

      const { body } = await caller.sendRequest('DELETE', path, { key: randomUUID() });

      expect(body).toMatchObject({ id: caller.profile.id, researchOptIn: false });
    });
  });
}
