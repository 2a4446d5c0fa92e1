import { addCaregiver, createProfile, listProfiles } from '../../dev/node/api/profiles.ts';
import { sendRequest } from '../../dev/node/api/sendRequest.ts';
import { registerUser } from '../../dev/node/api/users.ts';
import { buildFoodEntry, buildProfileFields } from '../../dev/testing/factories.ts';
import { expect, test as baseTest } from '../support/test.ts';
import {
  expectEntriesEverywhere,
  listServerRecords,
  saveEntries,
  signInPhone,
  syncUntilSettled,
} from './support/phones.ts';
import { startRestorableServer } from './support/restorableServer.ts';

const test = baseTest.extend<{ server: Awaited<ReturnType<typeof startRestorableServer>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, use) => {
    const server = await startRestorableServer();
    await use(server);
    await server.stop();
  },
});

/** Backs up a profile with two entries, which an owner's and a caregiver's phone hold. */
async function backUpSharedProfile(server) {
  const [user, caregiver] = [await registerUser(server.url), await registerUser(server.url)];
  const { id: profileId } = await createProfile(user);
  await addCaregiver(user, profileId, caregiver);
  const phones = [await signInPhone(user), await signInPhone(caregiver)];
  const ids = await saveEntries(phones[0], profileId, 2);
  await syncUntilSettled(...phones);
  await server.createBackup();
  return { user, profileId, phones, ids };
}

test('phones re-send the entries, edits and deletions that a restore lost', async ({ server }) => {
  const shared = await backUpSharedProfile(server);
  const { user, profileId, phones } = shared;
  const [editedId, deletedId] = shared.ids;
  const { records } = phones[0].account;
  await records.saveRecord(profileId, 'food-entries', buildFoodEntry({ grams: 7 }), editedId);
  await records.deleteRecords(profileId, 'food-entries', [deletedId]);
  const lostIds = await saveEntries(phones[1], profileId, 3);
  await syncUntilSettled(...phones, ...phones);
  const unsentIds = await saveEntries(phones[1], profileId, 1);

  await server.restoreBackup();
  await syncUntilSettled(...phones, ...phones);

  await expectEntriesEverywhere([editedId, ...lostIds, ...unsentIds], shared);
  const serverRecords = await listServerRecords(user, profileId);
  expect(serverRecords.find(({ id }) => id === editedId)?.record).toMatchObject({ grams: 7 });
});

test('an edit made after a restore wins over a copy from before it', async ({ server }) => {
  const { profileId, phones, ids } = await backUpSharedProfile(server);
  const saveGrams = ({ account }, grams) =>
    account.records.saveRecord(profileId, 'food-entries', buildFoodEntry({ grams }), ids[0]);
  for (const grams of [1, 2, 3]) await saveGrams(phones[0], grams);
  await syncUntilSettled(phones[0]);

  await server.restoreBackup();
  await saveGrams(phones[1], 9);
  await syncUntilSettled(phones[1], phones[0]);

  const entry = await phones[0].account.records.getRecord(profileId, 'food-entries', ids[0]);
  expect(entry).toMatchObject({ grams: 9, syncState: 'synced' });
});

test("the owner's phone re-creates a profile that is newer than the backup", async ({ server }) => {
  const { user, phones } = await backUpSharedProfile(server);
  const [ownerPhone] = phones;
  const profileId = await ownerPhone.account.profiles.saveProfile(buildProfileFields());
  const ids = await saveEntries(ownerPhone, profileId, 3);
  await syncUntilSettled(ownerPhone);

  await server.restoreBackup();
  await syncUntilSettled(ownerPhone);

  await expectEntriesEverywhere(ids, { user, profileId, phones: [ownerPhone] });
});

test('the latest lost edit or deletion wins when a phone with older copies syncs first', async ({
  server,
}) => {
  const shared = await backUpSharedProfile(server);
  const { profileId, phones } = shared;
  const [currentPhone, stalePhone] = phones;
  const [editedId, deletedId] = shared.ids;
  const { records } = currentPhone.account;
  const saveGrams = (id, grams) =>
    records.saveRecord(profileId, 'food-entries', buildFoodEntry({ grams }), id);
  await Promise.all([saveGrams(editedId, 1), saveGrams(deletedId, 1)]);
  await syncUntilSettled(currentPhone, stalePhone);
  await saveGrams(editedId, 2);
  await records.deleteRecords(profileId, 'food-entries', [deletedId]);
  await syncUntilSettled(currentPhone);

  await server.restoreBackup();
  await syncUntilSettled(stalePhone, currentPhone, stalePhone);

  await expectEntriesEverywhere([editedId], shared);
  expect(await records.getRecord(profileId, 'food-entries', editedId)).toMatchObject({ grams: 2 });
});

test('the latest lost profile edit wins, without its research consent', async ({ server }) => {
  const { user, profileId, phones } = await backUpSharedProfile(server);
  const [currentPhone, stalePhone] = phones;
  const saveName = (name) =>
    currentPhone.account.profiles.saveProfile(buildProfileFields({ name }), profileId);
  await saveName('Earlier');
  await sendRequest(user, 'PUT', `/profiles/${profileId}/research-consent`);
  await syncUntilSettled(currentPhone, stalePhone);
  await saveName('Later');
  await syncUntilSettled(currentPhone);

  await server.restoreBackup();
  await syncUntilSettled(stalePhone, currentPhone, stalePhone);

  const expectedProfiles = [{ name: 'Later', researchOptIn: false }];
  expect(await listProfiles(user)).toMatchObject(expectedProfiles);
  for (const { account } of phones) {
    expect(account.state.getState().profiles).toMatchObject(expectedProfiles);
  }
});
