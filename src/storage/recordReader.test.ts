import { buildFoodEntry, buildProfileFields } from '../../dev/testing/factories';
import { createTestPhone } from '../../dev/testing/testPhone';
import { createRecordReader } from './recordReader';

function buildEntryWrite(localDate, time = '12:00') {
  const loggedAt = `${localDate}T${time}:00.000Z`;
  return { collection: 'food-entries', fields: buildFoodEntry({ localDate, loggedAt }) };
}

function buildMoodWrite(localDate, time) {
  const fields = { localDate, at: `${localDate}T${time}:00.000Z`, mood: 3, symptoms: [], note: '' };
  return { collection: 'mood-symptom-entries', fields };
}

/** Returns a phone with synced entries on 1 and 3 March and an unsent one on 2 March. */
async function createPhoneWithThreeDays() {
  const { account, profileId } = await createTestPhone({
    records: [buildEntryWrite('2025-03-03'), buildEntryWrite('2025-03-01')],
  });
  await account.records.saveRecords(profileId, [buildEntryWrite('2025-03-02')]);
  return { account, records: account.records, profileId };
}

describe('listRecords', () => {
  it.each([
    [{}, ['2025-03-01', '2025-03-02', '2025-03-03']],
    [{ from: '2025-03-02', to: '2025-03-03' }, ['2025-03-02', '2025-03-03']],
    [{ order: 'desc', limit: 2 }, ['2025-03-03', '2025-03-02']],
  ])('merges synced and unsent records for the query %j', async (query, expectedDates) => {
    const { records, profileId } = await createPhoneWithThreeDays();

    const entries = await records.listRecords(profileId, 'food-entries', query);

    expect(entries.map(({ localDate }) => localDate)).toEqual(expectedDates);
  });

  it("returns none of another profile's records", async () => {
    const { account, records } = await createPhoneWithThreeDays();

    const otherProfileId = await account.profiles.saveProfile(buildProfileFields());

    expect(await records.listRecords(otherProfileId, 'food-entries')).toEqual([]);
  });
});

describe('listRecordPage', () => {
  const collections = ['food-entries', 'mood-symptom-entries'];

  it('interleaves collections by day and time, newest first', async () => {
    const { account, profileId, recordIds } = await createTestPhone({
      records: [
        buildEntryWrite('2025-03-02', '18:00'),
        buildMoodWrite('2025-03-02', '09:00'),
        buildEntryWrite('2025-03-02', '08:00'),
        buildMoodWrite('2025-03-01', '20:00'),
      ],
    });

    const page = await account.records.listRecordPage(profileId, collections, { limit: 4 });

    expect(page.items.map(({ record }) => record.id)).toEqual(recordIds);
    expect(page.nextCursor).toBeNull();
  });

  it('neither skips nor repeats records that share a time across pages', async () => {
    const { account, profileId, recordIds } = await createTestPhone({
      records: Array.from({ length: 3 }, () => buildEntryWrite('2025-03-02')),
    });
    const listPage = (cursor) =>
      account.records.listRecordPage(profileId, collections, { limit: 2, cursor });

    const firstPage = await listPage(null);
    const secondPage = await listPage(firstPage.nextCursor);

    const ids = [...firstPage.items, ...secondPage.items].map(({ record }) => record.id);
    expect(ids.sort()).toEqual(recordIds.sort());
  });
});

describe('query plans', () => {
  it.each([
    ['a day', (reader) => reader.listRecords('p', 'food-entries', { from: 'a', to: 'a' })],
    [
      'the latest',
      (reader) => reader.listRecords('p', 'food-entries', { order: 'desc', limit: 9 }),
    ],
    ['one record', (reader) => reader.getRecord('p', 'food-entries', 'id')],
    ['a page', (reader) => reader.listRecordPage('p', ['food-entries', 'diagnoses'], { limit: 9 })],
  ])('reads %s through indexes, with no scan and no sort', async (_, readRecords) => {
    const { database } = (await createTestPhone()).account;
    let plan = '';
    async function explainQuery(sql, parameters) {
      const steps = await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      plan = steps.map(({ detail }) => detail).join('\n');
      return [];
    }

    await readRecords(createRecordReader({ ...database, query: explainQuery }, 'user'));

    expect(plan).toContain('SEARCH records USING INDEX');
    expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
  });
});
