import { buildFoodEntry } from '../../dev/testing/factories';
import { createTestPhone } from '../../dev/testing/testPhone';

const LIMIT_SET = {
  effectiveFrom: '2025-03-01',
  limits: { phe_mg: { min: null, max: 300 } },
  proteinBasis: null,
};

async function createPhoneWithEntry() {
  const testPhone = await createTestPhone({
    records: [{ collection: 'food-entries', fields: buildFoodEntry() }],
  });
  const { account, profileId, recordIds } = testPhone;
  const getEntry = () => account.records.getRecord(profileId, 'food-entries', recordIds[0]);
  return { ...testPhone, records: account.records, id: recordIds[0], getEntry };
}

it('shows a new record at once, as pending and authored by the user', async () => {
  const { account, profileId } = await createTestPhone();

  const id = await account.records.saveRecord(profileId, 'food-entries', buildFoodEntry());

  expect(await account.records.listRecords(profileId, 'food-entries')).toMatchObject([
    { ...buildFoodEntry(), id, version: 0, authorUserId: account.userId, syncState: 'pending' },
  ]);
});

it('shows only the latest of several unsent edits', async () => {
  const { records, profileId, id } = await createPhoneWithEntry();

  await records.saveRecord(profileId, 'food-entries', buildFoodEntry({ grams: 1 }), id);
  await records.saveRecord(profileId, 'food-entries', buildFoodEntry({ grams: 2 }), id);

  expect(await records.listRecords(profileId, 'food-entries')).toMatchObject([{ grams: 2 }]);
});

it('removes a record from its previous day when an unsent edit moves it', async () => {
  const { records, profileId, id } = await createPhoneWithEntry();

  const movedEntry = buildFoodEntry({ localDate: '2025-03-09' });
  await records.saveRecord(profileId, 'food-entries', movedEntry, id);

  const previousDay = { from: '2025-03-10', to: '2025-03-10' };
  expect(await records.listRecords(profileId, 'food-entries', previousDay)).toEqual([]);
});

it('hides a record whose deletion is unsent', async () => {
  const { records, profileId, id, getEntry } = await createPhoneWithEntry();

  await records.deleteRecords(profileId, 'food-entries', [id]);

  expect(await getEntry()).toBeNull();
});

it('restores a deleted record when it is saved again', async () => {
  const { account, records, profileId, id, getEntry } = await createPhoneWithEntry();
  const entry = await getEntry();
  await records.deleteRecords(profileId, 'food-entries', [id]);

  await records.saveRecord(profileId, 'food-entries', entry, id);
  await account.sync.syncNow();

  expect(await getEntry()).toMatchObject({ ...buildFoodEntry(), syncState: 'synced' });
});

it('sends a stored record without its metadata', async () => {
  const { account, server, records, profileId, id, getEntry } = await createPhoneWithEntry();

  await records.saveRecord(profileId, 'food-entries', await getEntry(), id);
  await account.sync.syncNow();

  expect(server.requests.findLast(({ method }) => method === 'PUT').body).toEqual(buildFoodEntry());
});

it('keeps one record per natural key', async () => {
  const { records, profileId } = await createPhoneWithEntry();

  await records.saveRecord(profileId, 'limit-sets', LIMIT_SET);
  await records.saveRecord(profileId, 'limit-sets', { ...LIMIT_SET, limits: {} });

  expect(await records.listRecords(profileId, 'limit-sets')).toHaveLength(1);
});

it('deletes the previous record when an edit changes its natural key', async () => {
  const { records, profileId } = await createPhoneWithEntry();
  const id = await records.saveRecord(profileId, 'limit-sets', LIMIT_SET);

  const movedLimitSet = { ...LIMIT_SET, effectiveFrom: '2025-03-02' };
  await records.saveRecord(profileId, 'limit-sets', movedLimitSet, id);

  expect(await records.listRecords(profileId, 'limit-sets')).toMatchObject([movedLimitSet]);
});

it('stores quotes, NUL and emoji unchanged', async () => {
  const { records, profileId, id, getEntry } = await createPhoneWithEntry();
  const foodName = `O'Brien "crème" \\ \u0000 🍌`;

  await records.saveRecord(profileId, 'food-entries', buildFoodEntry({ foodName }), id);

  expect((await getEntry()).foodName).toBe(foodName);
});

it('rejects and stores nothing when the commit fails', async () => {
  const { phone, records, profileId } = await createPhoneWithEntry();
  phone.databaseDriver.failingStatements = /^COMMIT/;

  const save = records.saveRecords(profileId, [
    { collection: 'limit-sets', fields: LIMIT_SET },
    { collection: 'food-entries', fields: buildFoodEntry() },
  ]);

  await expect(save).rejects.toThrow('disk is full');
  expect(await records.listRecords(profileId, 'limit-sets')).toEqual([]);
  expect(await records.listRecords(profileId, 'food-entries')).toHaveLength(1);
});
