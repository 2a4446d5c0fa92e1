import { createInMemoryServer } from '../app/inMemoryServer/inMemoryServer';
import { addMember } from '../app/inMemoryServer/storedProfile';
import { createSimulatedPhone } from '../node/simulatedPhone/simulatedPhone';
import type { MemberRole, ProfileFields } from '../../domain/profiles/profile.ts';
import type { RecordWrite } from '../../src/storage/recordTypes';
import { buildProfileFields, buildRegistration } from './factories';

export type TestPhoneOptions = { profile?: Partial<ProfileFields>; records?: RecordWrite[] };

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Returns a signed-in phone whose active profile and records are synced to an in-memory server. */
export async function createTestPhone({ profile, records = [] }: TestPhoneOptions = {}) {
  const server = createInMemoryServer();
  const phone = createSimulatedPhone(server);
  const registration = buildRegistration();
  await phone.client.register(registration);

  const { account } = phone;
  const profileId = await account.profiles.saveProfile(buildProfileFields(profile));
  await account.profiles.selectProfile(profileId);
  const recordIds = await account.records.saveRecords(profileId, records);
  await account.sync.syncNow();
  return { server, phone, account, registration, profileId, recordIds };
}

/** Adds a member to the test phone's profile, and returns that member's own synced phone. */
export async function addMemberPhone(
  { server, profileId }: Pick<TestPhone, 'server' | 'profileId'>,
  { name = 'Sam', role = 'caregiver' }: { name?: string; role?: MemberRole } = {},
) {
  const registration = buildRegistration({ name });
  const profile = server.profiles.get(profileId);
  if (!profile) throw new Error(`server has no profile with id ${profileId}`);
  addMember(profile, server.accounts.createUser(registration), role);

  const phone = createSimulatedPhone(server);
  await phone.client.signIn(registration);
  await phone.account.sync.syncNow();
  await phone.account.profiles.selectProfile(profileId);
  return phone;
}
