import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { COLLECTION_NAMES } from '../src/modules/records/collections.ts';
import { addMember, createProfile } from './support/profiles.ts';
import { createRecord } from './support/records.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const server = await startTestServer();
const owner = await createUser(server);

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  it('returns every field as it was written', async () => {
    const profile = await createProfile(owner);
    const record = await createRecord(profile, collection);

    const response = await owner.api.get(`${profile.path}/${collection}`);

    expect(record.body).toMatchObject({ ...record.fields, id: record.id, authorUserId: owner.id });
    expect(response.body).toEqual({ items: [record.body], nextCursor: null });
  });

  it('keeps no content of a deleted record', async () => {
    const profile = await createProfile(owner);
    const record = await createRecord(profile, collection);

    await owner.api.delete(record.path).expect(200);

    const { rows } = await server.pool.query(
      `SELECT id FROM ${collection.replaceAll('-', '_')} WHERE profile_id = $1
       UNION SELECT id FROM record_versions WHERE profile_id = $1 AND fields_json IS NOT NULL`,
      [profile.id],
    );
    expect(rows).toEqual([]);
  });
});

it('answers a deletion with a tombstone of the next version', async () => {
  const record = await createRecord(await createProfile(owner), 'diagnoses');

  const response = await owner.api.delete(record.path);

  expect(response.body).toEqual({ id: record.id, version: 3, deleted: true });
});

async function listAfterCaregiverEdit() {
  const profile = await createProfile(owner);
  const caregiver = await addMember(server, profile);
  const record = await createRecord(profile, 'diagnoses');
  await caregiver.api.put(record.path).send({ name: 'Edited', authorUserId: caregiver.id });
  return { caregiver, items: (await owner.api.get(`${profile.path}/diagnoses`)).body.items };
}

it('replaces the whole record with the last write', async () => {
  const { items } = await listAfterCaregiverEdit();

  expect(items).toMatchObject([{ name: 'Edited', note: '' }]);
});

it('keeps the author of a record that another member edits', async () => {
  const { caregiver, items } = await listAfterCaregiverEdit();

  expect(items).toMatchObject([{ authorUserId: owner.id, updatedByUserId: caregiver.id }]);
});

it('restores a deleted record with its author', async () => {
  const profile = await createProfile(owner);
  const caregiver = await addMember(server, profile);
  const record = await createRecord(profile, 'food-entries');
  await caregiver.api.delete(record.path).expect(200);

  const response = await caregiver.api.put(record.path).send(record.fields);

  expect(response.body).toMatchObject({ ...record.fields, version: 4, authorUserId: owner.id });
});

it('answers the deletion of an unknown id with a tombstone', async () => {
  const profile = await createProfile(owner);

  const response = await owner.api.delete(`${profile.path}/diagnoses/${randomUUID()}`);

  expect(response.body).toMatchObject({ deleted: true });
});

it("does not reach another profile's record through its id", async () => {
  const profile = await createProfile(owner);
  const record = await createRecord(profile, 'diagnoses');
  const otherProfile = await createProfile(await createUser(server));
  const otherPath = `${otherProfile.path}/diagnoses/${record.id}`;

  await otherProfile.owner.api.put(otherPath).send({ name: 'Other' }).expect(200);
  await otherProfile.owner.api.delete(otherPath).expect(200);

  const response = await owner.api.get(`${profile.path}/diagnoses`);
  expect(response.body.items).toEqual([record.body]);
});

it('lists records in pages', async () => {
  const profile = await createProfile(owner);
  const records = await Promise.all([1, 2, 3].map(() => createRecord(profile, 'diagnoses')));
  const path = `${profile.path}/diagnoses?limit=2`;

  const firstPage = await owner.api.get(path);
  const secondPage = await owner.api.get(`${path}&cursor=${firstPage.body.nextCursor}`);

  const listedIds = [...firstPage.body.items, ...secondPage.body.items].map(({ id }) => id);
  expect(listedIds).toEqual(records.map(({ id }) => id).sort());
  expect(secondPage.body.nextCursor).toBeNull();
});

it('keeps content and tombstone consistent under simultaneous writes and deletions', async () => {
  const profile = await createProfile(owner);
  const paths = Array.from({ length: 40 }, () => `${profile.path}/diagnoses/${randomUUID()}`);

  await Promise.all(
    paths.flatMap((path) => [
      owner.api.put(path).send({ name: 'Asthma' }).expect(200),
      owner.api.delete(path).expect(200),
    ]),
  );

  const { body: list } = await owner.api.get(`${profile.path}/diagnoses`);
  const { body: changes } = await owner.api.get(`${profile.path}/changes`);
  expect(changes.items).toHaveLength(paths.length);
  expect(changes.items.filter(({ record }: { record: unknown }) => record)).toHaveLength(
    list.items.length,
  );
});
