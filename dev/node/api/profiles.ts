import { randomUUID } from 'node:crypto';
import type { Instant } from '../../../domain/dates/dateTypes.ts';
import { addDays, toLocalDate } from '../../../domain/dates/localDate.ts';
import type { MemberRole, ProfileFields } from '../../../domain/profiles/profile.ts';
import { sendRequest, type ApiCaller } from './sendRequest.ts';

const DEFAULT_AGE_DAYS = 3000;

export type ApiProfile = ProfileFields & { id: string; role: MemberRole; createdAt: Instant };

/** Creates the PKU profile of an 8-year-old, unless `overrides` says otherwise. */
export function createProfile(
  owner: ApiCaller,
  { id = randomUUID(), ...overrides }: Partial<ProfileFields> & { id?: string } = {},
): Promise<ApiProfile> {
  return sendRequest(owner, 'PUT', `/profiles/${id}`, {
    name: 'Maya',
    birthDate: addDays(toLocalDate(new Date()), -DEFAULT_AGE_DAYS),
    condition: 'PKU',
    ...overrides,
  });
}

export async function listProfiles(member: ApiCaller): Promise<ApiProfile[]> {
  return (await sendRequest<{ items: ApiProfile[] }>(member, 'GET', '/profiles')).items;
}

/** Returns the invite's code. */
export async function createInvite(owner: ApiCaller, profileId: string): Promise<string> {
  const path = `/profiles/${profileId}/invites`;
  return (await sendRequest<{ code: string }>(owner, 'POST', path, {})).code;
}

export async function addCaregiver(
  owner: ApiCaller,
  profileId: string,
  caregiver: ApiCaller,
): Promise<void> {
  const code = await createInvite(owner, profileId);
  await sendRequest(caregiver, 'POST', '/invites/accept', { code });
}
