import { expect, it } from 'vitest';
import { COLLECTION_NAMES } from '../src/modules/records/collections.ts';
import { rotateSyncEpoch } from '../src/modules/sync/epoch.repository.ts';
import { changesPageSchema } from '../src/modules/sync/sync.schemas.ts';
import { addMember, createProfile, type TestProfile } from './support/profiles.ts';
import { createRecord } from './support/records.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser, TEST_PASSWORD } from './support/users.ts';

const server = await startTestServer();
const owner = await createUser(server, { email: 'owner@example.com' });

async function pullChanges(profile: TestProfile, query: { cursor?: string; limit?: number } = {}) {
  const response = await owner.api.get(`${profile.path}/changes`).query(query).expect(200);
  return changesPageSchema.parse(response.body);
}

it('returns the records and tombstones after the cursor, in version order', async () => {
  const profile = await createProfile(owner);
  await createRecord(profile, 'lab-results');
  const diagnosis = await createRecord(profile, 'diagnoses');
  const { cursor } = await pullChanges(profile);
  await owner.api.delete(diagnosis.path);
  const entry = await createRecord(profile, 'food-entries');

  const page = await pullChanges(profile, { cursor });

  expect(page.items).toEqual([
    { collection: 'diagnoses', id: diagnosis.id, version: 4, record: null },
    { collection: 'food-entries', id: entry.id, version: 5, record: entry.body },
  ]);
});

it('returns the profile and its members when no record changed', async () => {
  const profile = await createProfile(owner);
  const { cursor } = await pullChanges(profile);
  await addMember(server, profile, { name: 'Grandparent' });

  const page = await pullChanges(profile, { cursor });

  expect(page).toMatchObject({
    items: [],
    hasMore: false,
    isReset: false,
    profile: { id: profile.id },
    members: [
      { name: 'owner', role: 'owner' },
      { name: 'Grandparent', role: 'caregiver' },
    ],
  });
});

it('continues from page to page', async () => {
  const profile = await createProfile(owner);
  await Promise.all([1, 2, 3].map(() => createRecord(profile, 'diagnoses')));

  const firstPage = await pullChanges(profile, { limit: 2 });
  const secondPage = await pullChanges(profile, { limit: 2, cursor: firstPage.cursor });

  expect(firstPage).toMatchObject({ items: [{ version: 2 }, { version: 3 }], hasMore: true });
  expect(secondPage).toMatchObject({ items: [{ version: 4 }], hasMore: false });
});

it('misses no record that is written while it pulls', async () => {
  const profile = await createProfile(owner);
  const writtenIds: string[] = [];
  let isWriting = true;
  const writers = Promise.all(
    Array.from({ length: 8 }, async () => {
      for (let index = 0; index < 25; index += 1) {
        writtenIds.push((await createRecord(profile, 'diagnoses')).id);
      }
    }),
  ).finally(() => (isWriting = false));

  const pulledIds: string[] = [];
  let cursor: string | undefined;
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting;
    const page = await pullChanges(profile, { cursor });
    pulledIds.push(...page.items.map(({ id }) => id));
    cursor = page.cursor;
  }
  await writers;

  expect(pulledIds.sort()).toEqual(writtenIds.sort());
});

it.each(COLLECTION_NAMES)('returns a record of %s as its write did', async (collection) => {
  const profile = await createProfile(owner);
  const { id, body: record } = await createRecord(profile, collection);

  const { items } = await pullChanges(profile);

  expect(items).toEqual([{ collection, id, version: record.version, record }]);
});

it('returns text with quotes, format specifiers and multibyte characters unchanged', async () => {
  const profile = await createProfile(owner);
  const note = '{"%s\\} µ 🍑\n';
  await createRecord(profile, 'diagnoses', { note });

  expect((await pullChanges(profile)).items).toMatchObject([{ record: { note } }]);
});

it('returns no author for a record whose author deleted their account', async () => {
  const profile = await createProfile(owner);
  const caregiver = await addMember(server, profile);
  await createRecord({ ...profile, owner: caregiver }, 'diagnoses');
  const confirmation = { password: TEST_PASSWORD, confirmation: 'DELETE' };
  await caregiver.api.delete('/account').send(confirmation).expect(204);

  const { items } = await pullChanges(profile);

  expect(items).toMatchObject([{ record: { authorUserId: null, updatedByUserId: null } }]);
});

it('starts over after the epoch changes', async () => {
  const profile = await createProfile(owner);
  const { id } = await createRecord(profile, 'diagnoses');
  const { cursor } = await pullChanges(profile);
  await rotateSyncEpoch(server.pool);

  const page = await pullChanges(profile, { cursor });

  expect(page).toMatchObject({ isReset: true, items: [{ id }] });
});

it('does not start over for a cursor of the new epoch', async () => {
  const profile = await createProfile(owner);
  await createRecord(profile, 'diagnoses');
  await rotateSyncEpoch(server.pool);
  const { cursor } = await pullChanges(profile);

  expect(await pullChanges(profile, { cursor })).toMatchObject({ isReset: false, items: [] });
});

it('assigns versions above those that a restore lost', async () => {
  const profile = await createProfile(owner);
  const lostRecord = await createRecord(profile, 'diagnoses');
  await server.pool.query('DELETE FROM record_versions WHERE profile_id = $1', [profile.id]);
  await server.pool.query('UPDATE profiles SET change_counter = version WHERE id = $1', [
    profile.id,
  ]);
  await rotateSyncEpoch(server.pool);

  const newRecord = await createRecord(profile, 'diagnoses');

  expect(newRecord.body.version).toBeGreaterThan(lostRecord.body.version);
});
