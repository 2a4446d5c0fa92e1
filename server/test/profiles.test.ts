import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  buildProfileFields,
  createProfile,
  getBirthDate,
  type TestProfile,
} from './support/profiles.ts';
import { createRecord } from './support/records.ts';
import { startTestServer } from './support/testServer.ts';
import { createUser } from './support/users.ts';

const server = await startTestServer();

it('lists a new PKU profile with the role owner, tracking phenylalanine', async () => {
  const user = await createUser(server);
  const { id } = await createProfile(user);
  await createProfile(await createUser(server));

  const response = await user.api.get('/profiles');

  expect(response.body.items).toMatchObject([
    { id, role: 'owner', ownerUserId: user.id, trackedNutrients: ['phe_mg'], researchOptIn: false },
  ]);
});

it("refuses a child's profile to a 17-year-old", async () => {
  const minor = await createUser(server, { birthDate: getBirthDate(17) });
  const path = `/profiles/${randomUUID()}`;

  const response = await minor.api.put(path).send(buildProfileFields());

  expect(response.body.code).toBe('adult_owner_required');
});

it('leaves the id of a refused profile unused', async () => {
  const birthDate = getBirthDate(17);
  const minor = await createUser(server, { birthDate });
  const path = `/profiles/${randomUUID()}`;
  await minor.api.put(path).send(buildProfileFields()).expect(422);

  const response = await minor.api.put(path).send(buildProfileFields({ birthDate }));

  expect(response.status).toBe(200);
});

it("refuses to turn a minor's own profile into a child's", async () => {
  const minor = await createUser(server, { birthDate: getBirthDate(15) });
  const profile = await createProfile(minor, { birthDate: getBirthDate(15) });

  const response = await minor.api.put(profile.path).send(buildProfileFields());

  expect(response.body.code).toBe('adult_owner_required');
});

it('changes neither ownership, role nor consent through a PUT', async () => {
  const profile = await createProfile(await createUser(server));
  const caregiver = await addMember(server, profile);
  const claims = { role: 'owner', ownerUserId: caregiver.id, researchOptIn: true };

  const response = await caregiver.api
    .put(profile.path)
    .send(buildProfileFields({ name: 'Renamed', ...claims }));

  expect(response.body).toMatchObject({
    name: 'Renamed',
    version: 2,
    role: 'caregiver',
    ownerUserId: profile.owner.id,
    researchOptIn: false,
  });
});

it('gives an id to one of two users who create it simultaneously', async () => {
  const users = await Promise.all([createUser(server), createUser(server)]);
  const path = `/profiles/${randomUUID()}`;

  const responses = await Promise.all(
    users.map(({ api }) => api.put(path).send(buildProfileFields())),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
});

it('answers a foreign and an unknown profile alike', async () => {
  const foreignProfile = await createProfile(await createUser(server));
  const { api } = await createUser(server);

  const foreign = await api.get(foreignProfile.path).expect(403);
  const unknown = await api.get(`/profiles/${randomUUID()}`).expect(403);

  expect(foreign.body).toEqual(unknown.body);
});

describe('limits', () => {
  const limits = { phe_mg: { min: null, max: 300 } };

  async function listLimitSets({ owner, path }: TestProfile) {
    return (await owner.api.get(`${path}/limit-sets`)).body.items;
  }

  it('are those of the limit set in force', async () => {
    const profile = await createProfile(await createUser(server));
    await createRecord(profile, 'limit-sets', { effectiveFrom: '2020-01-01', limits: {} });
    await createRecord(profile, 'limit-sets', { effectiveFrom: '2021-01-01', limits });
    await createRecord(profile, 'limit-sets', { effectiveFrom: '2199-01-01', limits: {} });

    expect((await profile.owner.api.get(profile.path)).body.limits).toEqual(limits);
  });

  it('start a limit set when a PUT states them', async () => {
    const profile = await createProfile(await createUser(server), { limits });

    expect(await listLimitSets(profile)).toMatchObject([{ limits }]);
  });

  it.each([{}, { limits }])('stay as they are after a PUT with %j', async (overrides) => {
    const profile = await createProfile(await createUser(server));
    const limitSet = await createRecord(profile, 'limit-sets', { limits });

    await profile.owner.api.put(profile.path).send(buildProfileFields(overrides)).expect(200);

    expect(await listLimitSets(profile)).toEqual([limitSet.body]);
  });

  it('must not have a min above the max', async () => {
    const { api } = await createUser(server);
    const fields = buildProfileFields({ limits: { phe_mg: { min: 301, max: 300 } } });

    const response = await api.put(`/profiles/${randomUUID()}`).send(fields).expect(400);

    expect(Object.keys(response.body.fields)).toEqual(['limits.phe_mg.min']);
  });
});
