import { addDays, listDates, toLocalDate } from '../../../domain/dates/localDate.ts';
import { buildProfileFields } from '../../../dev/testing/factories';
import { createPlatformFakes } from '../../../dev/testing/platformFakes';
import { addMemberPhone, createTestPhone } from '../../../dev/testing/testPhone';
import { connectHealthStore } from './connectHealthStore';
import { importHealthData } from './importHealthData';
import { importHealthDataIfDue } from './scheduledImport';

const NOW = new Date(2026, 0, 20, 9);
const TODAY = toLocalDate(NOW);

function createHealthSource(getStepCount = () => 5000) {
  const { healthSource } = createPlatformFakes();
  healthSource.readActivity.mockImplementation(async (range) => {
    const listValues = (getValue) =>
      listDates(range).map((date) => ({ date, value: getValue(date) }));
    const readings = {
      steps: listValues(getStepCount),
      restingHr: listValues(() => 70),
      sleepMinutes: listValues(() => 500),
    };
    return { status: 'read', readings };
  });
  return healthSource;
}

async function createLinkedPhone() {
  const testPhone = await createTestPhone();
  const { account, profileId } = testPhone;
  const healthSource = createHealthSource();
  await connectHealthStore(account, healthSource, profileId);
  await account.sync.syncNow();
  healthSource.readActivity.mockClear();
  const listRecords = (collection) => account.records.listRecords(profileId, collection);
  return { ...testPhone, healthSource, listRecords };
}

function advanceClock(hourCount) {
  jest.setSystemTime(NOW.getTime() + hourCount * 3_600_000);
}

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('connectHealthStore', () => {
  it('imports the last 30 days', async () => {
    const { listRecords } = await createLinkedPhone();

    const dates = (await listRecords('daily-activities')).map(({ date }) => date);

    expect(dates).toEqual(listDates({ from: addDays(TODAY, -29), to: TODAY }));
  });

  it("removes the phone's link to another profile", async () => {
    const { account, healthSource, listRecords } = await createLinkedPhone();
    const otherProfileId = await account.profiles.saveProfile(buildProfileFields());

    await connectHealthStore(account, healthSource, otherProfileId);

    expect(await listRecords('device-links')).toEqual([]);
    expect(await account.records.listRecords(otherProfileId, 'device-links')).toHaveLength(1);
  });

  it("ends another phone's link to the same store", async () => {
    const linkedPhone = await createLinkedPhone();
    const { account: otherAccount } = await addMemberPhone(linkedPhone);

    await connectHealthStore(otherAccount, createHealthSource(), linkedPhone.profileId);

    await otherAccount.sync.syncNow();
    await linkedPhone.account.sync.syncNow();
    expect(await importHealthData(linkedPhone.account, linkedPhone.healthSource)).toBe('notLinked');
  });
});

describe('importHealthData', () => {
  it('writes only the days that changed', async () => {
    const { account, listRecords } = await createLinkedPhone();

    await importHealthData(
      account,
      createHealthSource((date) => (date === TODAY ? 7000 : 5000)),
    );

    const activities = await listRecords('daily-activities');
    expect(activities.filter(({ syncState }) => syncState === 'pending')).toMatchObject([
      { date: TODAY, steps: 7000 },
    ]);
  });

  it.each([
    ['revoked after a denial', async () => ({ status: 'denied' }), 'revoked'],
    ['error after a failure', () => Promise.reject(new Error('read failure')), 'error'],
    ['connected after a deferral', async () => ({ status: 'deferred' }), 'connected'],
  ])('leaves the link %s, with its last sync time', async (_title, readActivity, status) => {
    const { account, healthSource, listRecords } = await createLinkedPhone();
    const [{ lastSyncAt }] = await listRecords('device-links');
    advanceClock(2);

    await importHealthData(account, { ...healthSource, readActivity });

    expect(await listRecords('device-links')).toMatchObject([{ status, lastSyncAt }]);
  });

  it("does not read the store of another member's phone", async () => {
    const { account } = await addMemberPhone(await createLinkedPhone());
    const healthSource = createHealthSource();

    expect(await importHealthData(account, healthSource)).toBe('notLinked');
    expect(healthSource.readActivity).not.toHaveBeenCalled();
  });

  it('does not restore a link that is disconnected during the read', async () => {
    const { account, profileId, healthSource, listRecords } = await createLinkedPhone();
    const [link] = await listRecords('device-links');
    healthSource.readActivity.mockImplementation(async () => {
      await account.records.deleteRecords(profileId, 'device-links', [link.id]);
      return { status: 'read', readings: {} };
    });

    await importHealthData(account, healthSource);

    expect(await listRecords('device-links')).toEqual([]);
  });
});

describe('importHealthDataIfDue', () => {
  it.each([
    [true, 23, 0],
    [true, 25, 1],
    [false, 0.5, 0],
    [false, 2, 1],
  ])(
    'with isBackground %s, %d hours after a sync, reads %i times',
    async (isBackground, hourCount, expectedReadCount) => {
      const { phone, healthSource } = await createLinkedPhone();
      advanceClock(hourCount);

      await importHealthDataIfDue(phone.client, healthSource, { isBackground });

      expect(healthSource.readActivity).toHaveBeenCalledTimes(expectedReadCount);
    },
  );

  it('imports and uploads in a new process without UI', async () => {
    const { phone, profileId, healthSource } = await createLinkedPhone();
    advanceClock(25);
    await phone.restart();

    await importHealthDataIfDue(phone.client, healthSource, { isBackground: true });

    const query = { from: addDays(TODAY, 1) };
    const activities = await phone.account.records.listRecords(
      profileId,
      'daily-activities',
      query,
    );
    expect(activities).toMatchObject([{ steps: 5000, syncState: 'synced' }]);
  });

  it('reconnects a revoked link as soon as the permission returns', async () => {
    const { phone, account, healthSource, listRecords } = await createLinkedPhone();
    healthSource.readActivity.mockResolvedValueOnce({ status: 'denied' });
    await importHealthData(account, healthSource);

    await importHealthDataIfDue(phone.client, healthSource, { isBackground: false });

    expect(await listRecords('device-links')).toMatchObject([{ status: 'connected' }]);
  });

  it('does not restore a link that another member removed', async () => {
    const linkedPhone = await createLinkedPhone();
    const { phone, profileId, healthSource, listRecords } = linkedPhone;
    const { account: otherAccount } = await addMemberPhone(linkedPhone);
    const [link] = await listRecords('device-links');
    await otherAccount.records.deleteRecords(profileId, 'device-links', [link.id]);
    await otherAccount.sync.syncNow();
    advanceClock(25);

    await importHealthDataIfDue(phone.client, healthSource, { isBackground: true });

    expect(await listRecords('device-links')).toEqual([]);
  });
});
