import { render, waitFor } from '@testing-library/react-native';

import '../../../dev/testing/configureTestingLibrary';
import { buildFoodEntry } from '../../../dev/testing/factories';
import { createTestPhone } from '../../../dev/testing/testPhone';
import { createLiveQuery } from './liveQuery';
import { QueryPauseContext } from './queryPauseContext';
import { useLiveQuery } from './useLiveQuery';

async function saveEntryWhilePaused() {
  const { account, profileId } = await createTestPhone();
  const readEntries = jest.fn(() => account.records.listRecords(profileId, 'food-entries'));
  const query = createLiveQuery(account.database, () => true, readEntries);
  function Subscriber() {
    useLiveQuery(query);
    return null;
  }
  const createTree = (isPaused: boolean) => (
    <QueryPauseContext value={isPaused}>
      <Subscriber />
    </QueryPauseContext>
  );
  const { rerender } = render(createTree(true));
  await account.records.saveRecord(profileId, 'food-entries', buildFoodEntry());
  await account.database.waitForQueuedTasks();
  return { query, readEntries, resumeQuery: () => rerender(createTree(false)) };
}

it('does not read while paused', async () => {
  const { readEntries } = await saveEntryWhilePaused();

  expect(readEntries).not.toHaveBeenCalled();
});

it('reads the writes made during a pause when it resumes', async () => {
  const { query, resumeQuery } = await saveEntryWhilePaused();

  resumeQuery();

  await waitFor(() => expect(query.getResult().data).toHaveLength(1));
});
