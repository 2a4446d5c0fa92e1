import { listProfiles } from '../../dev/node/api/profiles.ts';
import { sendRequest } from '../../dev/node/api/sendRequest.ts';
import { signInUser } from '../../dev/node/api/users.ts';
import { buildFoodEntry, buildProfileFields } from '../../dev/testing/factories.ts';
import { expect } from '../support/test.ts';
import {
  expectEntriesEverywhere,
  listServerRecords,
  saveEntries,
  syncUntilSettled,
} from './support/phones.ts';
import { backUpSharedProfile, restoreAndSignIn, test } from './support/restoreTest.ts';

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

  await restoreAndSignIn(server, shared);
  await syncUntilSettled(...phones, ...phones);

  await expectEntriesEverywhere([editedId, ...lostIds, ...unsentIds], shared);
  const serverRecords = await listServerRecords(user, profileId);
  expect(serverRecords.find(({ id }) => id === editedId)?.record).toMatchObject({ grams: 7 });
});

test('an edit made after a restore wins over a copy from before it', async ({ server }) => {
  const shared = await backUpSharedProfile(server);
  const { profileId, phones, ids } = shared;
  const saveGrams = ({ account }, grams) =>
    account.records.saveRecord(profileId, 'food-entries', buildFoodEntry({ grams }), ids[0]);
  for (const grams of [1, 2, 3]) await saveGrams(phones[0], grams);
  await syncUntilSettled(phones[0]);

  await restoreAndSignIn(server, shared);
  await saveGrams(phones[1], 9);
  await syncUntilSettled(phones[1], phones[0]);

  const entry = await phones[0].account.records.getRecord(profileId, 'food-entries', ids[0]);
  expect(entry).toMatchObject({ grams: 9, syncState: 'synced' });
});

test("the owner's phone re-creates a profile that is newer than the backup", async ({ server }) => {
  const shared = await backUpSharedProfile(server);
  const { user, phones } = shared;
  const [ownerPhone] = phones;
  const profileId = await ownerPhone.account.profiles.saveProfile(buildProfileFields());
  const ids = await saveEntries(ownerPhone, profileId, 3);
  await syncUntilSettled(ownerPhone);

  await restoreAndSignIn(server, shared);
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

  await restoreAndSignIn(server, shared);
  await syncUntilSettled(stalePhone, currentPhone, stalePhone);

  await expectEntriesEverywhere([editedId], shared);
  const entry = await currentPhone.account.records.getRecord(profileId, 'food-entries', editedId);
  expect(entry).toMatchObject({ grams: 2 });
});

test('the latest lost profile edit wins, without its research consent', async ({ server }) => {
  const shared = await backUpSharedProfile(server);
  const { user, profileId, phones } = shared;
  const [currentPhone, stalePhone] = phones;
  const saveName = (name) =>
    currentPhone.account.profiles.saveProfile(buildProfileFields({ name }), profileId);
  await saveName('Earlier');
  await sendRequest(user, 'PUT', `/profiles/${profileId}/research-consent`);
  await syncUntilSettled(currentPhone, stalePhone);
  await saveName('Later');
  await syncUntilSettled(currentPhone);

  await restoreAndSignIn(server, shared);
  await syncUntilSettled(stalePhone, currentPhone, stalePhone);

  const expectedProfiles = [{ name: 'Later', researchOptIn: false }];
  expect(await listProfiles(await signInUser(server.url, user))).toMatchObject(expectedProfiles);
  for (const { account } of phones) {
    expect(account.state.getState().profiles).toMatchObject(expectedProfiles);
  }
});
