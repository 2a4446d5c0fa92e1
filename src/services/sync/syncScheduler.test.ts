import { buildFoodEntry } from '../../../dev/testing/factories';
import { createTestPhone } from '../../../dev/testing/testPhone';
import { startSyncScheduler } from './syncScheduler';

let scheduler;

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

async function startScheduledPhone() {
  const testPhone = await createTestPhone();
  const { server, phone, account, profileId } = testPhone;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  /** Lets the syncs that `durationMs` triggers finish, and returns how many reached the server. */
  async function advanceTime(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    await account.sync.waitForCurrentSync();
    await jest.advanceTimersByTimeAsync(0);
    return server.requests.splice(0).filter(({ path }) => path === '/profiles').length;
  }

  server.requests.length = 0;
  scheduler = startSyncScheduler(account, phone.client.connectivity);
  return {
    ...testPhone,
    advanceTime,
    launchSyncCount: await advanceTime(0),
    saveEntry: () => account.records.saveRecord(profileId, 'food-entries', buildFoodEntry()),
    listEntries: () => account.records.listRecords(profileId, 'food-entries'),
  };
}

it('syncs at launch', async () => {
  expect((await startScheduledPhone()).launchSyncCount).toBe(1);
});

it('sends a change as soon as it is saved', async () => {
  const { saveEntry, advanceTime, listEntries } = await startScheduledPhone();

  await saveEntry();
  await advanceTime(0);

  expect(await listEntries()).toMatchObject([{ syncState: 'synced' }]);
});

it('sends pending changes on reconnection', async () => {
  const { phone, saveEntry, advanceTime, listEntries } = await startScheduledPhone();
  phone.setOnline(false);
  await saveEntry();
  await advanceTime(0);

  phone.setOnline(true);
  await advanceTime(0);

  expect(await listEntries()).toMatchObject([{ syncState: 'synced' }]);
});

it('polls once a minute', async () => {
  const { advanceTime } = await startScheduledPhone();

  expect([await advanceTime(59_000), await advanceTime(1_000)]).toEqual([0, 1]);
});

it('pauses in the background', async () => {
  const { advanceTime } = await startScheduledPhone();

  scheduler.setForeground(false);

  expect(await advanceTime(600_000)).toBe(0);
});

it('syncs on return to the foreground', async () => {
  const { advanceTime } = await startScheduledPhone();
  scheduler.setForeground(false);

  scheduler.setForeground(true);

  expect(await advanceTime(0)).toBe(1);
});

it('retries a server error with a growing delay', async () => {
  const { server, saveEntry, advanceTime } = await startScheduledPhone();
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  server.setSwitches({ refuse: 500 });
  await saveEntry();
  await advanceTime(0);

  const syncCounts = [await advanceTime(2_000), await advanceTime(2_000), await advanceTime(2_000)];

  random.mockRestore();
  expect(syncCounts).toEqual([1, 0, 1]);
});

it("waits for the server's Retry-After", async () => {
  const { server, saveEntry, advanceTime } = await startScheduledPhone();
  server.addRoute(
    'GET /profiles',
    () => new Response('', { status: 429, headers: { 'Retry-After': '30' } }),
  );
  await saveEntry();
  await advanceTime(0);

  expect([await advanceTime(29_000), await advanceTime(1_000)]).toEqual([0, 1]);
});
