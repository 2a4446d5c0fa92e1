import { createSimulatedPhone } from '../../../dev/node/simulatedPhone/simulatedPhone';
import { buildFoodEntry } from '../../../dev/testing/factories';
import { createTestPhone } from '../../../dev/testing/testPhone';
import { getSyncStatus } from '../sync/syncStatus';
import { createLiveQuery } from './liveQuery';

it('has the pulled records before the first pull is reported as complete', async () => {
  const { server, registration, profileId } = await createTestPhone({
    records: [{ collection: 'food-entries', fields: buildFoodEntry() }],
  });
  const phone = createSimulatedPhone(server);
  await phone.client.signIn(registration);
  const { database, records, state, sync } = phone.account;
  const listEntries = () => records.listRecords(profileId, 'food-entries');
  const query = createLiveQuery(database, () => true, listEntries);
  query.subscribe(jest.fn());
  const rowCountsWhenComplete = new Set();
  state.subscribe((current) => {
    if (getSyncStatus(current, profileId).hasCompletedFirstPull) {
      rowCountsWhenComplete.add(query.getResult().data.length);
    }
  });

  await sync.syncNow();

  expect([...rowCountsWhenComplete]).toEqual([1]);
});
