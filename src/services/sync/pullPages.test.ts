import { randomUUID } from 'node:crypto';

import { writeRecord } from '../../../dev/app/inMemoryServer/storedProfile';
import { createSimulatedPhone } from '../../../dev/node/simulatedPhone/simulatedPhone';
import { buildFoodEntry } from '../../../dev/testing/factories';
import { createTestPhone } from '../../../dev/testing/testPhone';
import { getSyncStatus } from './syncStatus';

/** Five pages, which take two transactions. */
const ENTRY_COUNT = 2001;

/** Returns a phone that has not synced. Its pulls fail after `network.pageLimit` pages. */
async function createSecondPhone(pageLimit = Infinity) {
  const { server, account, registration, profileId } = await createTestPhone();
  for (let index = 0; index < ENTRY_COUNT; index += 1) {
    const write = { collection: 'food-entries', id: randomUUID(), fields: buildFoodEntry() };
    writeRecord(server.profiles.get(profileId), { id: account.userId }, write);
  }
  const network = { pageLimit, pageCount: 0 };
  const phone = createSimulatedPhone({
    apiUrl: server.apiUrl,
    fetch: (url, init) =>
      url.includes('/changes') && ++network.pageCount > network.pageLimit
        ? Promise.reject(new TypeError('Network request failed'))
        : server.fetch(url, init),
  });
  await phone.client.signIn(registration);

  const { database, records, state, sync } = phone.account;
  const changes = [];
  database.subscribe((change) => changes.push(change));
  return {
    phone,
    network,
    syncNow: sync.syncNow,
    listEntries: () => records.listRecords(profileId, 'food-entries'),
    listEntryChanges: () => changes.filter((change) => change.collections.includes('food-entries')),
    getStatus: () => getSyncStatus(state.getState(), profileId),
  };
}

it('stores every page', async () => {
  const { syncNow, listEntries } = await createSecondPhone();

  await syncNow();

  expect(await listEntries()).toHaveLength(ENTRY_COUNT);
});

it('publishes one change for a pull of several transactions', async () => {
  const { syncNow, listEntryChanges } = await createSecondPhone();

  await syncNow();

  expect(listEntryChanges()).toHaveLength(1);
});

it('skips no page that was downloading when storage failed', async () => {
  const { phone, syncNow, listEntries } = await createSecondPhone();
  phone.databaseDriver.failingStatements = /INTO profile_states/;
  await syncNow();
  phone.databaseDriver.failingStatements = null;

  await syncNow();

  expect(await listEntries()).toHaveLength(ENTRY_COUNT);
});

describe('a pull that fails after two pages', () => {
  async function interruptPull() {
    const secondPhone = await createSecondPhone(2);
    await secondPhone.syncNow();
    return secondPhone;
  }

  it('stores those pages', async () => {
    expect(await (await interruptPull()).listEntries()).toHaveLength(1000);
  });

  it('publishes them', async () => {
    expect((await interruptPull()).listEntryChanges()).toHaveLength(1);
  });

  it('is not reported as complete', async () => {
    expect((await interruptPull()).getStatus().hasCompletedFirstPull).toBe(false);
  });

  it('resumes at the third', async () => {
    const { network, syncNow } = await interruptPull();
    Object.assign(network, { pageLimit: Infinity, pageCount: 0 });

    await syncNow();

    expect(network.pageCount).toBe(3);
  });
});
