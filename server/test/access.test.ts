import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildInput, OPERATIONS, sendOperation, type Operation } from './support/operations.ts';
import { acceptInvite, createInviteCode, createProfile } from './support/profiles.ts';
import { startTestServer, type TestServer } from './support/testServer.ts';
import { createApiClient, createUser } from './support/users.ts';

/** Declared for members, and narrowed by the handler. */
const REFUSED_TO_CAREGIVERS = [
  'DELETE /profiles/{profileId}/members/{userId}',
  'DELETE /profiles/{profileId}/research-consent',
];

const server = await startTestServer();
const PRIVATE_OPERATIONS = OPERATIONS.filter(({ access }) => access !== 'public');
const PROFILE_OPERATIONS = OPERATIONS.filter(({ path }) => path.includes('{profileId}'));

async function getStatus(api: TestServer['api'], operation: Operation, profileId: string) {
  return (await sendOperation(api, operation, buildInput(operation, profileId))).status;
}

function isAdmitted(status: number) {
  return status !== 401 && status !== 403 && status < 500;
}

describe.each(PRIVATE_OPERATIONS)('$title', (operation) => {
  it('returns 401 without a token', async () => {
    expect(await getStatus(server.api, operation, randomUUID())).toBe(401);
  });

  it('returns 401 for an unknown token', async () => {
    expect(await getStatus(createApiClient(server, 'unknown'), operation, randomUUID())).toBe(401);
  });
});

describe.each(PROFILE_OPERATIONS)('$title', async (operation) => {
  const [owner, otherUser] = await Promise.all([createUser(server), createUser(server)]);
  const isRefusedToCaregivers =
    operation.access === 'owner' || REFUSED_TO_CAREGIVERS.includes(operation.title);

  async function createSharedProfile() {
    const profile = await createProfile(owner);
    await acceptInvite(otherUser, await createInviteCode(profile)).expect(200);
    return profile;
  }

  it('returns 403 to a non-member', async () => {
    const profile = await createProfile(owner);

    expect(await getStatus(otherUser.api, operation, profile.id)).toBe(403);
  });

  it('returns 403 to a removed member', async () => {
    const profile = await createSharedProfile();
    await owner.api.delete(`${profile.path}/members/${otherUser.id}`).expect(204);

    expect(await getStatus(otherUser.api, operation, profile.id)).toBe(403);
  });

  it(isRefusedToCaregivers ? 'returns 403 to a caregiver' : 'admits a caregiver', async () => {
    const profile = await createSharedProfile();

    const status = await getStatus(otherUser.api, operation, profile.id);

    if (isRefusedToCaregivers) expect(status).toBe(403);
    else expect(status).toSatisfy(isAdmitted);
  });

  it('admits the owner', async () => {
    const profile = await createProfile(owner);

    expect(await getStatus(owner.api, operation, profile.id)).toSatisfy(isAdmitted);
  });
});

it('reserves invites, transfer, consent and deletion for the owner', () => {
  const ownerTitles = OPERATIONS.filter(({ access }) => access === 'owner').map(
    ({ title }) => title,
  );

  expect(ownerTitles).toEqual(
    expect.arrayContaining([
      'POST /profiles/{profileId}/invites',
      'GET /profiles/{profileId}/invites',
      'DELETE /profiles/{profileId}/invites/{code}',
      'PUT /profiles/{profileId}/owner',
      'PUT /profiles/{profileId}/research-consent',
      'DELETE /profiles/{profileId}',
    ]),
  );
});
