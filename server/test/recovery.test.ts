import { expect, it } from 'vitest';
import { rotateSyncEpoch } from '../src/modules/sync/epoch.repository.ts';
import { buildProfileFields, createProfile } from './support/profiles.ts';
import { createRecord } from './support/records.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const server = await startTestServer();
const owner = await createUser(server);

/** Returns a profile and a diagnosis as a restored backup holds them, with versions below 10. */
async function createRestoredResources() {
  await server.pool.query('UPDATE sync_epoch SET first_version = 1');
  const profile = await createProfile(owner);
  const record = await createRecord(profile, 'diagnoses');
  await rotateSyncEpoch(server.pool);
  return { profile, record };
}

function putName(path: string, name: string, recoveredVersion?: number) {
  const request = owner.api.put(path).send(buildProfileFields({ name }));
  return recoveredVersion ? request.set('Recovered-Version', `${recoveredVersion}`) : request;
}

const RESOURCES = ['profile', 'record'] as const;

it.each(RESOURCES)('replaces a recovered %s with a later copy', async (resource) => {
  const { path } = (await createRestoredResources())[resource];
  await putName(path, 'Earlier', 10);

  expect((await putName(path, 'Later', 11)).body.name).toBe('Later');
});

it.each(RESOURCES)('keeps a recovered %s when an earlier copy arrives', async (resource) => {
  const { path } = (await createRestoredResources())[resource];
  await putName(path, 'Later', 11);

  expect((await putName(path, 'Earlier', 10)).body.name).toBe('Later');
});

it.each(RESOURCES)('keeps an edit of a %s that follows the restore', async (resource) => {
  const { path } = (await createRestoredResources())[resource];
  await putName(path, 'Edited');

  expect((await putName(path, 'Recovered', 10)).body.name).toBe('Edited');
});

it('keeps a record when an earlier deletion arrives', async () => {
  const { path } = (await createRestoredResources()).record;
  await putName(path, 'Later', 11);

  const response = await owner.api.delete(path).set('Recovered-Version', '10');

  expect(response.body.name).toBe('Later');
});

it('gives a restored profile a version above those that phones hold', async () => {
  const { profile } = await createRestoredResources();

  expect((await owner.api.get(profile.path)).body.version).toBeGreaterThan(10);
});
