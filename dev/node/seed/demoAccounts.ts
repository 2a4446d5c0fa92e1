import { v5 as createUuidV5 } from 'uuid';
import type { Condition } from '../../../domain/profiles/conditions.ts';
import { CONDITIONS } from '../../../domain/profiles/conditions.ts';
import type { ProfileFields } from '../../../domain/profiles/profile.ts';
import { addCaregiver, createProfile, listProfiles, type ApiProfile } from '../api/profiles.ts';
import { ApiStatusError } from '../api/sendRequest.ts';
import { registerUser, signInUser, type ApiUser, type Registration } from '../api/users.ts';

const DEMO_ID_NAMESPACE = '0b6c1f52-7d0e-4c55-8f3a-9e21d4a7c6b8';
const DEMO_PASSWORD = 'plumtally-demo';

export const DEMO_LOGINS = {
  owner: {
    email: 'dana@example.com',
    password: DEMO_PASSWORD,
    name: 'Dana',
    birthDate: '1988-04-12',
  },
  caregiver: {
    email: 'sam@example.com',
    password: DEMO_PASSWORD,
    name: 'Sam',
    birthDate: '1986-09-03',
  },
} satisfies Record<string, Registration>;

type DemoPatient = Pick<ProfileFields, 'name' | 'birthDate'> & Partial<ProfileFields>;

const DEMO_PATIENTS: Record<Condition, DemoPatient> = {
  PKU: {
    name: 'Maya',
    birthDate: '2018-06-14',
    trackedNutrients: ['phe_mg', 'protein_equivalent_g'],
  },
  MSUD: { name: 'Theo', birthDate: '2016-02-09' },
  HCU: { name: 'Priya', birthDate: '2011-10-21' },
  TYR: { name: 'Luca', birthDate: '2020-03-30' },
  OA: { name: 'Amara', birthDate: '2021-08-17' },
  UCD: { name: 'Jonas', birthDate: '2019-12-05' },
};

/** `owner` owns every profile; `caregiver` is a member of the PKU profile only. */
export type DemoAccounts = {
  owner: ApiUser;
  caregiver: ApiUser;
  profiles: Record<Condition, ApiProfile>;
};

/** Returns the same UUID for the same `name` on every machine. */
export function createDemoId(name: string): string {
  return createUuidV5(name, DEMO_ID_NAMESPACE);
}

async function signInOrRegister(apiUrl: string, registration: Registration): Promise<ApiUser> {
  try {
    return await signInUser(apiUrl, registration);
  } catch (error) {
    if (!(error instanceof ApiStatusError && error.status === 401)) throw error;
    return registerUser(apiUrl, registration);
  }
}

/** Signs both test logins in, after creating whichever accounts and profiles are missing. */
export async function prepareDemoAccounts(apiUrl: string): Promise<DemoAccounts> {
  const owner = await signInOrRegister(apiUrl, DEMO_LOGINS.owner);
  const caregiver = await signInOrRegister(apiUrl, DEMO_LOGINS.caregiver);

  const existingProfiles = await listProfiles(owner);
  const profiles = {} as DemoAccounts['profiles'];
  for (const condition of CONDITIONS) {
    const id = createDemoId(`profiles/${condition}`);
    const fields = { ...DEMO_PATIENTS[condition], condition, estimatePolicy: 'always' as const };
    profiles[condition] =
      existingProfiles.find((profile) => profile.id === id) ??
      (await createProfile(owner, { id, ...fields }));
  }

  const sharedProfiles = await listProfiles(caregiver);
  if (!sharedProfiles.some((profile) => profile.id === profiles.PKU.id)) {
    await addCaregiver(owner, profiles.PKU.id, caregiver);
  }
  return { owner, caregiver, profiles };
}
