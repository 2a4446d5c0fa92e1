import { addCaregiver, createProfile } from '../../../dev/node/api/profiles.ts';
import { registerUser, type ApiUser } from '../../../dev/node/api/users.ts';
import type { SimulatedPhone } from '../../../dev/node/simulatedPhone/simulatedPhone.ts';
import type { NetworkServices } from '../../../src/api/apiClient.ts';
import { expect, test as baseTest } from '../../support/test.ts';
import { saveEntries, signInPhone, syncUntilSettled } from './phones.ts';
import { startRestorableServer } from './restorableServer.ts';

type RestorableServer = Awaited<ReturnType<typeof startRestorableServer>>;

export const test = baseTest.extend<{ server: RestorableServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, use) => {
    const server = await startRestorableServer();
    await use(server);
    await server.stop();
  },
});

/** Backs up a profile with two entries, which an owner's and a caregiver's phone hold. */
export async function backUpSharedProfile(
  server: RestorableServer,
  ownerNetwork?: Partial<NetworkServices>,
) {
  const [user, caregiver] = [await registerUser(server.url), await registerUser(server.url)];
  const { id: profileId } = await createProfile(user);
  await addCaregiver(user, profileId, caregiver);
  const ownerPhone = await signInPhone(user, ownerNetwork);
  const phones = [ownerPhone, await signInPhone(caregiver)];
  const ids = await saveEntries(ownerPhone, profileId, 2);
  await syncUntilSettled(...phones);
  await server.createBackup();
  return { user, users: [user, caregiver], profileId, phones, ids };
}

/** A restore ends every session. Each phone finds that out and signs in again, without syncing. */
export async function restoreAndSignIn(
  server: RestorableServer,
  { users, phones }: { users: ApiUser[]; phones: SimulatedPhone[] },
) {
  await server.restoreBackup();
  for (const [index, { email, password }] of users.entries()) {
    const phone = phones[index];
    await expect
      .poll(async () => {
        await (await phone?.client.getAccount())?.sync.syncNow();
        return phone?.client.sessionStore.getState();
      })
      .toEqual({ status: 'signedOut', reason: 'expired' });
    await phone?.client.signIn({ email, password });
  }
}
