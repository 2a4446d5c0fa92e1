import { createSimulatedPhone } from '../../../dev/node/simulatedPhone/simulatedPhone';
import { buildFoodEntry } from '../../../dev/testing/factories';
import { createTestPhone } from '../../../dev/testing/testPhone';

/** Returns the changes of food entries that the first sync of a two-page history publishes. */
async function listPublishedChanges({ isSecondPageReachable }) {
  const { server, registration } = await createTestPhone({
    records: Array(501).fill({ collection: 'food-entries', fields: buildFoodEntry() }),
  });
  const phone = createSimulatedPhone({
    apiUrl: server.apiUrl,
    fetch: (url, init) =>
      url.includes('cursor=') && !isSecondPageReachable
        ? Promise.reject(new TypeError())
        : server.fetch(url, init),
  });
  await phone.client.signIn(registration);
  const changes = [];
  phone.account.database.subscribe((change) => changes.push(change));
  await phone.account.sync.syncNow();
  return changes.filter(({ collections }) => collections.includes('food-entries'));
}

it('publishes one change for a pull of several pages', async () => {
  expect(await listPublishedChanges({ isSecondPageReachable: true })).toHaveLength(1);
});

it('publishes the stored pages of an interrupted pull', async () => {
  expect(await listPublishedChanges({ isSecondPageReachable: false })).toHaveLength(1);
});
