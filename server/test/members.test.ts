import { expect, it } from 'vitest';
import {
  acceptInvite,
  addMember,
  createInviteCode,
  createProfile,
  getBirthDate,
  type TestProfile,
} from './support/profiles.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser, type TestUser } from './support/users.ts';

const server = await startTestServer();
const owner = await createUser(server);

function transferOwnership(profile: TestProfile, newOwner: TestUser) {
  return profile.owner.api.put(`${profile.path}/owner`).send({ userId: newOwner.id });
}

it('lets a member leave', async () => {
  const profile = await createProfile(owner);
  const caregiver = await addMember(server, profile);

  await caregiver.api.delete(`${profile.path}/members/${caregiver.id}`).expect(204);

  expect((await caregiver.api.get('/profiles')).body.items).toEqual([]);
});

it('does not remove the owner', async () => {
  const profile = await createProfile(owner);

  const response = await owner.api.delete(`${profile.path}/members/${owner.id}`);

  expect(response.body.code).toBe('owner_not_removable');
});

it("keeps a removed member's name among the authors", async () => {
  const profile = await createProfile(owner);
  const caregiver = await addMember(server, profile, { name: 'Nanny' });
  await owner.api.delete(`${profile.path}/members/${caregiver.id}`).expect(204);

  const { body } = await owner.api.get(`${profile.path}/changes`);

  expect(body.members).toHaveLength(1);
  expect(body.authors).toContainEqual({ userId: caregiver.id, name: 'Nanny' });
});

it('makes the former owner a caregiver after a transfer', async () => {
  const profile = await createProfile(owner);
  const caregiver = await addMember(server, profile);

  const response = await transferOwnership(profile, caregiver);

  expect(response.body).toMatchObject({ role: 'caregiver', ownerUserId: caregiver.id, version: 2 });
});

it('gives the role self to a patient who transfers their profile to a guardian', async () => {
  const birthDate = getBirthDate(15);
  const profile = await createProfile(await createUser(server, { birthDate }), { birthDate });
  const guardian = await addMember(server, profile);

  expect((await transferOwnership(profile, guardian)).body.role).toBe('self');
});

it('does not transfer ownership to a minor', async () => {
  const profile = await createProfile(owner);
  const minor = await addMember(server, profile, { birthDate: getBirthDate(17) });

  expect((await transferOwnership(profile, minor)).body.code).toBe('adult_owner_required');
});

it('does not transfer ownership to a non-member', async () => {
  const profile = await createProfile(owner);

  expect((await transferOwnership(profile, await createUser(server))).status).toBe(404);
});

it('applies one of two simultaneous transfers', async () => {
  const profile = await createProfile(owner);
  const caregivers = [await addMember(server, profile), await addMember(server, profile)];

  const responses = await Promise.all(caregivers.map((user) => transferOwnership(profile, user)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
});

it('keeps a removed former owner from rejoining with their own code', async () => {
  const profile = await createProfile(owner);
  const newOwner = await addMember(server, profile);
  const code = await createInviteCode(profile);
  await transferOwnership(profile, newOwner).expect(200);
  await newOwner.api.delete(`${profile.path}/members/${owner.id}`).expect(204);

  expect((await acceptInvite(owner, code)).status).toBe(404);
});
