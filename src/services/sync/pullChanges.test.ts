import { discardUnsentItem } from '../../storage/unsentItems';
import { buildFoodEntry, buildProfileFields } from '../../../dev/testing/factories';
import { addMemberPhone, createTestPhone } from '../../../dev/testing/testPhone';
import { getSyncStatus } from './syncStatus';

const ENTRY_WRITE = { collection: 'food-entries', fields: buildFoodEntry() };

async function createSharedProfile() {
  const testPhone = await createTestPhone({ records: [ENTRY_WRITE] });
  const { server, profileId } = testPhone;
  const caregiver = (await addMemberPhone(testPhone)).account;
  return {
    server,
    profileId,
    owner: testPhone.account,
    caregiver,
    id: testPhone.recordIds[0],
    listEntries: (account) => account.records.listRecords(profileId, 'food-entries'),
    removeCaregiver: () => server.profiles.get(profileId).members.pop(),
  };
}

it("stores another member's edit, with the creator as its author", async () => {
  const { owner, caregiver, profileId, id, listEntries } = await createSharedProfile();
  await caregiver.records.saveRecord(profileId, 'food-entries', buildFoodEntry({ grams: 5 }), id);
  await caregiver.sync.syncNow();

  await owner.sync.syncNow();

  expect(await listEntries(owner)).toMatchObject([
    { grams: 5, authorUserId: owner.userId, updatedByUserId: caregiver.userId },
  ]);
});

it('removes a record that another member deleted', async () => {
  const { owner, caregiver, profileId, id, listEntries } = await createSharedProfile();
  await caregiver.records.deleteRecords(profileId, 'food-entries', [id]);
  await caregiver.sync.syncNow();

  await owner.sync.syncNow();

  expect(await listEntries(owner)).toEqual([]);
});

it("updates the server's copy underneath a failed edit", async () => {
  const { server, owner, caregiver, profileId, id, listEntries } = await createSharedProfile();
  await caregiver.records.saveRecord(profileId, 'food-entries', buildFoodEntry({ grams: 5 }), id);
  await caregiver.sync.syncNow();
  await owner.records.saveRecord(profileId, 'food-entries', buildFoodEntry({ grams: 7 }), id);
  server.setSwitches({ refuse: 400 });
  await owner.sync.syncNow();
  server.setSwitches({ refuse: false });

  await owner.sync.syncNow();
  await discardUnsentItem(owner.database, { profileId, collection: 'food-entries', id });

  expect(await listEntries(owner)).toMatchObject([{ grams: 5 }]);
});

it('reports a profile that was created offline as complete', async () => {
  const { account } = await createTestPhone();

  const profileId = await account.profiles.saveProfile(buildProfileFields());

  expect(getSyncStatus(account.state.getState(), profileId).hasCompletedFirstPull).toBe(true);
});

describe('after a member is removed', () => {
  async function createRemovedMember() {
    const shared = await createSharedProfile();
    await shared.caregiver.records.saveRecords(shared.profileId, [ENTRY_WRITE]);
    const membership = shared.removeCaregiver();
    await shared.caregiver.sync.syncNow();
    return { ...shared, membership };
  }

  it('keeps only the unsent items', async () => {
    const { caregiver, listEntries } = await createRemovedMember();

    expect(await listEntries(caregiver)).toMatchObject([{ syncState: 'pending' }]);
  });

  it('reports the profile as lost', async () => {
    const { caregiver, profileId } = await createRemovedMember();

    expect(caregiver.state.getState()).toMatchObject({
      profiles: [],
      lostProfiles: [{ id: profileId, name: 'Maya', unsentCount: 1 }],
    });
  });

  it('discards the unsent items with the notice', async () => {
    const { caregiver, profileId, listEntries } = await createRemovedMember();

    await caregiver.profiles.eraseProfile(profileId);

    expect(await listEntries(caregiver)).toEqual([]);
    expect(caregiver.state.getState().lostProfiles).toEqual([]);
  });

  it('sends the unsent items when access returns', async () => {
    const { server, caregiver, profileId, membership, listEntries } = await createRemovedMember();
    server.profiles.get(profileId).members.push(membership);

    await caregiver.sync.syncNow();

    const syncedEntry = { syncState: 'synced' };
    expect(await listEntries(caregiver)).toMatchObject([syncedEntry, syncedEntry]);
    expect(caregiver.state.getState().lostProfiles).toEqual([]);
  });
});

it('erases a profile that its owner deleted elsewhere', async () => {
  const { server, owner, profileId, listEntries } = await createSharedProfile();
  server.profiles.get(profileId).members = [];

  await owner.sync.syncNow();

  expect(await listEntries(owner)).toEqual([]);
  expect(owner.state.getState().profiles).toEqual([]);
});
