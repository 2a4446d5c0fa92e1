import { createJsonResponse } from '../../../dev/app/inMemoryServer/routing';
import { discardUnsentItem, listUnsentItems, retryUnsentItem } from '../../storage/unsentItems';
import { buildFoodEntry, buildProfileFields } from '../../../dev/testing/factories';
import { createTestPhone } from '../../../dev/testing/testPhone';
import { getSyncStatus } from './syncStatus';

async function createPhoneWithUnsentEntry() {
  const testPhone = await createTestPhone();
  const { account, profileId } = testPhone;
  const saveEntry = (fields, id?) =>
    account.records.saveRecord(profileId, 'food-entries', buildFoodEntry(fields), id);
  const id = await saveEntry({});

  return {
    ...testPhone,
    id,
    saveEntry,
    getEntry: (entryId = id) => account.records.getRecord(profileId, 'food-entries', entryId),
    getStatus: () => getSyncStatus(account.state.getState(), profileId),
  };
}

async function createPhoneWithFailedEntry() {
  const testPhone = await createPhoneWithUnsentEntry();
  testPhone.server.setSwitches({ refuse: 400 });
  await testPhone.account.sync.syncNow();
  testPhone.server.setSwitches({ refuse: false });
  const [item] = await listUnsentItems(testPhone.account.database);
  return { ...testPhone, item };
}

it('marks a record as synced once the server has it', async () => {
  const { account, getEntry, getStatus } = await createPhoneWithUnsentEntry();

  await account.sync.syncNow();

  expect(await getEntry()).toMatchObject({ syncState: 'synced' });
  expect(getStatus()).toMatchObject({ pendingCount: 0, error: null });
});

it.each([
  [{ offline: true }, null],
  [{ refuse: 429 }, null],
  [{ refuse: 500 }, 'server'],
  [{ refuse: 403 }, 'forbidden'],
])('keeps a record pending with the switch %j, and reports %s', async (switches, error) => {
  const { server, account, getEntry, getStatus } = await createPhoneWithUnsentEntry();
  server.setSwitches(switches);

  await account.sync.syncNow();

  expect(await getEntry()).toMatchObject({ syncState: 'pending' });
  expect(getStatus()).toMatchObject({ pendingCount: 1, error });
});

it('saves and reads while a slow server holds a sync', async () => {
  const { server, account, saveEntry, getEntry } = await createPhoneWithUnsentEntry();
  server.setSwitches({ slow: true });
  const sync = account.sync.syncNow();

  const id = await saveEntry({ grams: 5 });

  expect(await getEntry(id)).toMatchObject({ grams: 5, syncState: 'pending' });
  server.setSwitches({ slow: false });
  await sync;
});

it("keeps a record pending after a proxy's 404", async () => {
  const { server, account, getEntry } = await createPhoneWithUnsentEntry();
  server.addRoute(
    'PUT /profiles/:profileId/food-entries/:id',
    () => new Response('<h1>Not found</h1>', { status: 404 }),
  );

  await account.sync.syncNow();

  expect(await getEntry()).toMatchObject({ syncState: 'pending' });
});

it('sends the items behind one that the server refuses', async () => {
  const { server, account, id, saveEntry, getEntry } = await createPhoneWithUnsentEntry();
  const refusal = { code: 'invalid_request', message: '', fields: { grams: 'too large' } };
  server.addRoute(`PUT /profiles/:profileId/food-entries/${id}`, () =>
    createJsonResponse(refusal, 400),
  );
  const laterId = await saveEntry({});

  await account.sync.syncNow();

  expect(await getEntry(laterId)).toMatchObject({ syncState: 'synced' });
  expect(await listUnsentItems(account.database)).toMatchObject([
    { id, failure: { code: 'invalid_request', fields: refusal.fields } },
  ]);
});

it('sends the items behind one that always gets a 5xx', async () => {
  const { server, account, id, saveEntry, getEntry, getStatus } =
    await createPhoneWithUnsentEntry();
  server.addRoute(`PUT /profiles/:profileId/food-entries/${id}`, () =>
    createJsonResponse({ code: 'internal_error', message: '' }, 500),
  );
  const laterId = await saveEntry({});

  await account.sync.syncNow();

  expect(await getEntry(laterId)).toMatchObject({ syncState: 'synced' });
  expect(getStatus()).toMatchObject({ pendingCount: 1, error: 'server' });
});

it("keeps a record's later change behind its change that got a 5xx", async () => {
  const { server, account, profileId, id } = await createPhoneWithUnsentEntry();
  server.addRoute(`PUT /profiles/:profileId/food-entries/${id}`, () =>
    createJsonResponse({ code: 'internal_error', message: '' }, 500),
  );
  await account.records.deleteRecords(profileId, 'food-entries', [id]);

  await account.sync.syncNow();

  expect(server.requests.filter(({ method }) => method === 'DELETE')).toEqual([]);
});

it('tries only three items of a collection during an outage', async () => {
  const { server, account, saveEntry } = await createPhoneWithUnsentEntry();
  for (const grams of [1, 2, 3, 4]) await saveEntry({ grams });
  server.setSwitches({ refuse: 500 });

  await account.sync.syncNow();

  expect(server.requests.filter(({ path }) => path.includes('/food-entries/'))).toHaveLength(3);
});

it("sends other profiles' items when one profile answers 403", async () => {
  const { server, account, profileId } = await createPhoneWithUnsentEntry();
  server.addRoute(`PUT /profiles/${profileId}/food-entries/:id`, () =>
    createJsonResponse({ code: 'forbidden', message: '' }, 403),
  );
  await account.profiles.saveProfile(buildProfileFields());

  await account.sync.syncNow();

  expect(await listUnsentItems(account.database)).toMatchObject([{ profileId }]);
});

it('replaces a failed item with its edit', async () => {
  const { account, id, saveEntry, getEntry, getStatus } = await createPhoneWithFailedEntry();

  await saveEntry({ grams: 5 }, id);
  await account.sync.syncNow();

  expect(await getEntry()).toMatchObject({ grams: 5, syncState: 'synced' });
  expect(getStatus().failedCount).toBe(0);
});

it('does not send a failed item again by itself', async () => {
  const { account, getEntry } = await createPhoneWithFailedEntry();

  await account.sync.syncNow();

  expect(await getEntry()).toMatchObject({ syncState: 'failed' });
});

it('sends a failed item again when it is retried', async () => {
  const { account, item, getEntry } = await createPhoneWithFailedEntry();

  await retryUnsentItem(account.database, item);
  await account.sync.syncNow();

  expect(await getEntry()).toMatchObject({ syncState: 'synced' });
});

it("shows the server's copy again when an edit is discarded", async () => {
  const { account, profileId, id, saveEntry, getEntry } = await createPhoneWithUnsentEntry();
  await account.sync.syncNow();
  await saveEntry({ grams: 5 }, id);

  await discardUnsentItem(account.database, { profileId, collection: 'food-entries', id });

  expect(await getEntry()).toMatchObject({ grams: 100, syncState: 'synced' });
});

it("sends a corrected profile's PUT ahead of its earlier records", async () => {
  const { server, account } = await createTestPhone();
  const profileId = await account.profiles.saveProfile(buildProfileFields());
  server.setSwitches({ refuse: 400 });
  await account.sync.syncNow();
  server.setSwitches({ refuse: false });
  await account.records.saveRecord(profileId, 'food-entries', buildFoodEntry());

  await account.profiles.saveProfile(buildProfileFields({ name: 'Corrected' }), profileId);
  await account.sync.syncNow();

  expect(await listUnsentItems(account.database)).toEqual([]);
});

it('reports an unsent consent withdrawal as pending', async () => {
  const { account, profileId, getStatus } = await createPhoneWithUnsentEntry();

  await account.profiles.withdrawResearchConsent(profileId);

  expect(getStatus().isConsentWithdrawalPending).toBe(true);
});

it('sends a consent withdrawal', async () => {
  const { server, account, profileId, getStatus } = await createPhoneWithUnsentEntry();
  server.profiles.get(profileId).fields.researchOptIn = true;

  await account.profiles.withdrawResearchConsent(profileId);
  await account.sync.syncNow();

  expect(getStatus().isConsentWithdrawalPending).toBe(false);
  expect(server.profiles.get(profileId).fields.researchOptIn).toBe(false);
});

it("sends a profile edit without the server's derived limits", async () => {
  const { server, account, profileId } = await createTestPhone();
  const [profile] = account.state.getState().profiles;

  await account.profiles.saveProfile({ ...profile, name: 'Renamed' }, profileId);
  await account.sync.syncNow();

  const { body } = server.requests.filter(({ method }) => method === 'PUT').at(-1);
  expect(body).toEqual(buildProfileFields({ name: 'Renamed' }));
});
