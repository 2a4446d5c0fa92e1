import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { addMember, buildProfileFields, createProfile } from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser, type TestUser } from './support/users.ts';

const server = await startTestServer();
const owner = await createUser(server);
const profile = await createProfile(owner);
const caregiver = await addMember(server, profile);

function createRequests() {
  const path = `${profile.path}/diagnoses/${randomUUID()}`;
  const headers = { 'Idempotency-Key': randomUUID() };
  return {
    path,
    headers,
    putWithKey: (user: TestUser, name: string) => user.api.put(path).set(headers).send({ name }),
  };
}

it('returns a later edit to a replayed PUT instead of undoing it', async () => {
  const { path, putWithKey } = createRequests();
  await putWithKey(owner, 'First').expect(200);
  const edit = await caregiver.api.put(path).send({ name: 'Edited' });

  const replay = await putWithKey(owner, 'First');

  expect(replay.body).toEqual(edit.body);
});

it('returns the tombstone to a PUT that is replayed after a deletion', async () => {
  const { path, putWithKey } = createRequests();
  await putWithKey(owner, 'First').expect(200);
  const deletion = await caregiver.api.delete(path);

  const replay = await putWithKey(owner, 'First');

  expect(replay.body).toEqual(deletion.body);
});

it('returns the restored record to a replayed DELETE', async () => {
  const { path, headers } = createRequests();
  await owner.api.delete(path).set(headers).expect(200);
  const restoration = await caregiver.api.put(path).send({ name: 'Restored' });

  const replay = await owner.api.delete(path).set(headers);

  expect(replay.body).toEqual(restoration.body);
});

it('writes once for simultaneous requests with one key', async () => {
  const { putWithKey } = createRequests();

  const responses = await Promise.all(
    Array.from({ length: 8 }, () => putWithKey(owner, 'First').expect(200)),
  );

  expect(new Set(responses.map(({ body }) => body.version)).size).toBe(1);
});

it('scopes a key to its user', async () => {
  const { putWithKey } = createRequests();
  await putWithKey(owner, 'First').expect(200);

  const response = await putWithKey(caregiver, 'Second');

  expect(response.body.name).toBe('Second');
});

it('does not use up the key of a refused write', async () => {
  const { putWithKey } = createRequests();
  await putWithKey(owner, '').expect(400);

  const response = await putWithKey(owner, 'Corrected');

  expect(response.body.name).toBe('Corrected');
});

it('refuses a key that was used for another record', async () => {
  const { headers, putWithKey } = createRequests();
  await putWithKey(owner, 'First').expect(200);

  const response = await owner.api.put(createRequests().path).set(headers).send({ name: 'Other' });

  expect(response.body.fields).toHaveProperty('idempotency-key');
});

it("does not undo an edit when a profile's creation is replayed", async () => {
  const path = `/profiles/${randomUUID()}`;
  const putProfile = () =>
    owner.api.put(path).set('Idempotency-Key', 'k').send(buildProfileFields());
  await putProfile().expect(200);
  await owner.api.put(path).send(buildProfileFields({ name: 'Edited' }));

  const replay = await putProfile();

  expect(replay.body.name).toBe('Edited');
});
