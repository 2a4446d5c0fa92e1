import { expect, it } from 'vitest';
import { rotateSyncEpoch } from '../src/modules/sync/epoch.repository.ts';
import { addMember, createProfile, getBirthDate } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const server = await startTestServer();
const owner = await createUser(server);

async function createOptedInProfile() {
  const profile = await createProfile(owner, { birthDate: getBirthDate(15) });
  const consentPath = `${profile.path}/research-consent`;
  const { body } = await owner.api.put(consentPath).set('Idempotency-Key', 'opt-in').expect(200);
  return { profile, consentPath, optedInCopy: body };
}

it('records who consented and when', async () => {
  const { optedInCopy } = await createOptedInProfile();

  expect(optedInCopy).toMatchObject({
    version: 2,
    researchOptIn: true,
    researchOptInAt: expect.any(String),
    researchConsentedByUserId: owner.id,
  });
});

it('keeps the date when consent is given twice', async () => {
  const { consentPath, optedInCopy } = await createOptedInProfile();

  expect((await owner.api.put(consentPath)).body).toEqual(optedInCopy);
});

it('refuses consent by an owner under 18', async () => {
  const birthDate = getBirthDate(17);
  const profile = await createProfile(await createUser(server, { birthDate }), { birthDate });

  const response = await profile.owner.api.put(`${profile.path}/research-consent`);

  expect(response.body.code).toBe('adult_required');
});

it.each([
  [{ localDate: '2024-01-01' }, 'invalid_request'],
  [{ textVersion: 0 }, 'consent_version_outdated'],
])('refuses consent with %j', async (body, expectedCode) => {
  const profile = await createProfile(owner);

  const response = await owner.api.put(`${profile.path}/research-consent`).send(body);

  expect(response.body.code).toBe(expectedCode);
});

it('lets a patient under 18 withdraw', async () => {
  const { profile, consentPath } = await createOptedInProfile();
  const patient = await addMember(server, profile, { role: 'self', birthDate: getBirthDate(15) });

  const response = await patient.api.delete(consentPath);

  expect(response.body).toMatchObject({ researchOptIn: false, researchOptInAt: null, version: 3 });
});

it('stays withdrawn after a stale profile edit', async () => {
  const { profile, consentPath, optedInCopy } = await createOptedInProfile();
  await owner.api.delete(consentPath).expect(200);

  const response = await owner.api.put(profile.path).send(optedInCopy);

  expect(response.body.researchOptIn).toBe(false);
});

it('stays withdrawn after a replayed opt-in', async () => {
  const { consentPath } = await createOptedInProfile();
  await owner.api.delete(consentPath).expect(200);

  const response = await owner.api.put(consentPath).set('Idempotency-Key', 'opt-in');

  expect(response.body.researchOptIn).toBe(false);
});

it('is withdrawn by the restore procedure, since a backup can predate a withdrawal', async () => {
  const { profile, optedInCopy } = await createOptedInProfile();

  await rotateSyncEpoch(server.pool);

  const { body } = await owner.api.get(profile.path);
  expect(body.researchOptIn).toBe(false);
  expect(body.version).toBeGreaterThan(optedInCopy.version);
});
