import { unwrapResponse } from '../../api/unwrapResponse';
import { getCursor, requeueLostRecords, storeChangePage } from '../../storage/changePages';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';

/** Stores every change since the profile's cursor, and re-sends what a restored server has lost. */
export async function pullChanges(context: SyncContext, profileId: string): Promise<void> {
  const { api, database, createUuid } = context;

  for (let hasMore = true; hasMore;) {
    const cursor = await getCursor(database, profileId);
    const page = await unwrapResponse(
      api.GET('/profiles/{profileId}/changes', {
        params: { path: { profileId }, query: { cursor } },
      }),
    );
    await storeChangePage(database, page);
    hasMore = page.hasMore;
  }

  if (await requeueLostRecords(database, profileId, createUuid)) {
    await pushChanges(context, profileId);
    await pullChanges(context, profileId);
  }
}
