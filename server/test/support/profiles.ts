import { randomUUID } from 'node:crypto';
import { getLatestCurrentDate } from '../../../domain/dates/futureDates.ts';
import type { TestServer } from './testServer.ts';
import { createUser, type TestUser } from './users.ts';

/** Returns a birth date at which a person is `ageYears` old on any day of this year. */
export function getBirthDate(ageYears: number) {
  return `${Number(getLatestCurrentDate(new Date()).slice(0, 4)) - ageYears}-01-01`;
}

export function buildProfileFields(overrides: object = {}) {
  return { name: 'Child', birthDate: getBirthDate(8), condition: 'PKU', ...overrides };
}

export async function createProfile(owner: TestUser, overrides: object = {}) {
  const id = randomUUID();
  const path = `/profiles/${id}`;
  await owner.api.put(path).send(buildProfileFields(overrides)).expect(200);
  return { id, path, owner };
}

export type TestProfile = Awaited<ReturnType<typeof createProfile>>;

export async function createInviteCode(profile: TestProfile, role = 'caregiver') {
  const response = await profile.owner.api.post(`${profile.path}/invites`).send({ role });
  if (response.status !== 201) throw new Error(`Invite refused with ${response.body.code}`);
  return response.body.code as string;
}

export function acceptInvite(user: TestUser, code: string) {
  return user.api.post('/invites/accept').send({ code });
}

export async function addMember(
  server: TestServer,
  profile: TestProfile,
  { role = 'caregiver', ...registration }: Record<string, string> = {},
) {
  const member = await createUser(server, registration);
  await acceptInvite(member, await createInviteCode(profile, role)).expect(200);
  return member;
}
