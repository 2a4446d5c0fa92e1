import { listProfiles } from '../../dev/node/api/profiles.ts';
import { signInUser } from '../../dev/node/api/users.ts';
import { buildFoodEntry, buildProfileFields } from '../../dev/testing/factories.ts';
import { discardUnsentItem } from '../../src/storage/unsentItems.ts';
import { expect } from '../support/test.ts';
import { createFailingNetwork } from './support/faultInjection.ts';
import { expectEntriesEverywhere, saveEntries, syncUntilSettled } from './support/phones.ts';
import { backUpSharedProfile, restoreAndSignIn, test } from './support/restoreTest.ts';

test('a lost profile edit survives a sync whose profile list fails', async ({ server }) => {
  const network = createFailingNetwork(500, 'internal_error');
  const shared = await backUpSharedProfile(server, network);
  const { user, profileId } = shared;
  const [phone] = shared.phones;
  const edit = { trackedNutrients: ['phe_mg', 'tyr_mg'] };
  await phone.account.profiles.saveProfile(buildProfileFields(edit), profileId);
  await syncUntilSettled(phone);
  await restoreAndSignIn(server, shared);
  // Its response holds the restored profile, as the pull's does.
  await phone.account.profiles.withdrawResearchConsent(profileId);

  network.failingRequests = /^GET \/profiles$/;
  await phone.account.sync.syncNow();
  network.failingRequests = null;
  await syncUntilSettled(phone);

  expect(await listProfiles(await signInUser(server.url, user))).toMatchObject([edit]);
});

test('entries sent before the first pull of their profile are re-sent', async ({ server }) => {
  const network = createFailingNetwork(500, 'internal_error');
  const shared = await backUpSharedProfile(server, network);
  const [phone] = shared.phones;
  const profileId = await phone.account.profiles.saveProfile(buildProfileFields());
  const ids = await saveEntries(phone, profileId, 2);
  network.failingRequests = /changes$/;
  await phone.account.sync.syncNow();
  network.failingRequests = null;

  await restoreAndSignIn(server, shared);
  await syncUntilSettled(phone);

  await expectEntriesEverywhere(ids, { user: shared.user, profileId, phones: [phone] });
});

test('a lost entry is re-sent when its refused edit is discarded', async ({ server }) => {
  const shared = await backUpSharedProfile(server);
  const { profileId, phones, ids } = shared;
  const [phone] = phones;
  const [id] = await saveEntries(phone, profileId, 1);
  await syncUntilSettled(phone);
  const invalidEntry = buildFoodEntry({ localDate: '2199-01-01' });
  await phone.account.records.saveRecord(profileId, 'food-entries', invalidEntry, id);
  await restoreAndSignIn(server, shared);
  await syncUntilSettled(phone);

  await discardUnsentItem(phone.account.database, { profileId, collection: 'food-entries', id });
  await syncUntilSettled(...phones);

  await expectEntriesEverywhere([...ids, id], shared);
});
