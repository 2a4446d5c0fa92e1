import { expect, it } from 'vitest';
import { COLLECTION_NAMES } from '../src/modules/records/collections.ts';
import { runJob } from './support/jobs.ts';
import {
  acceptInvite,
  addMember,
  buildProfileFields,
  createInviteCode,
  createProfile,
} from './support/profiles.ts';
import { createRecord } from './support/records.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser, TEST_PASSWORD } from './support/users.ts';

const server = await startTestServer();

async function createFullProfile() {
  const profile = await createProfile(await createUser(server));
  for (const collection of COLLECTION_NAMES) await createRecord(profile, collection);
  await createInviteCode(profile);
  await profile.owner.api
    .put(`${profile.path}/research-consent`)
    .set('Idempotency-Key', 'key')
    .expect(200);
  return profile;
}

async function listTablesContaining(text: string) {
  const { rows: tables } = await server.pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const matchingTables: string[] = [];
  for (const { name } of tables) {
    const statement = `SELECT FROM ${name} AS stored WHERE strpos(stored::text, $1) > 0`;
    if ((await server.pool.query(statement, [text])).rowCount) matchingTables.push(name);
  }
  return matchingTables;
}

it("ends every member's access at once", async () => {
  const profile = await createProfile(await createUser(server));
  const caregiver = await addMember(server, profile);

  await profile.owner.api.delete(profile.path).expect(204);

  expect((await profile.owner.api.get(profile.path)).status).toBe(403);
  expect((await caregiver.api.get(`${profile.path}/changes`)).status).toBe(403);
});

it('ends every invite at once', async () => {
  const profile = await createProfile(await createUser(server));
  const code = await createInviteCode(profile);

  await profile.owner.api.delete(profile.path).expect(204);

  expect((await acceptInvite(await createUser(server), code)).status).toBe(404);
});

it('leaves no row of a deleted profile in any table after the purge', async () => {
  const profile = await createFullProfile();
  await profile.owner.api.delete(profile.path).expect(204);

  await runJob(server, 'purgeRows');

  expect(await listTablesContaining(profile.id)).toEqual([]);
});

it('leaves no row of a deleted account or its profile after the purge', async () => {
  const { id, owner } = await createFullProfile();
  const confirmation = { password: TEST_PASSWORD, confirmation: 'DELETE' };
  await owner.api.delete('/account').send(confirmation).expect(204);

  await runJob(server, 'purgeRows');

  for (const text of [id, owner.id, owner.email])
    expect(await listTablesContaining(text)).toEqual([]);
});

it('purges nothing of a profile that is not deleted', async () => {
  const profile = await createFullProfile();

  await runJob(server, 'purgeRows');

  const response = await profile.owner.api.get(`${profile.path}/changes`);
  expect(response.body.items).toHaveLength(COLLECTION_NAMES.length);
});

it('does not recreate a purged profile from a queued PUT', async () => {
  const { path, owner } = await createProfile(await createUser(server));
  await owner.api.delete(path).expect(204);
  await runJob(server, 'purgeRows');

  const response = await owner.api.put(path).set('Idempotency-Key', 'k').send(buildProfileFields());

  expect(response.status).toBe(403);
});

it('cascades the purge to every table that has a profile_id', async () => {
  const { rows } = await server.pool.query(
    `SELECT table_name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'profile_id' AND NOT EXISTS (
       SELECT FROM pg_constraint
       WHERE conrelid::regclass::text = table_name
         AND confrelid = 'profiles'::regclass AND confdeltype = 'c')`,
  );

  expect(rows).toEqual([]);
});
