import { unwrapResponse } from '../../api/unwrapResponse';
import { getCursor, requeueLostRecords, storeChangePage } from '../../storage/changePages';
import type { StoredCollection } from '../../storage/recordTypes';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';

/** Publishes once, also after a failure, so that screens do not query again for every page. */
async function pullPages({ api, database }: SyncContext, profileId: string): Promise<void> {
  const collections = new Set<StoredCollection>();
  try {
    for (let hasMore = true; hasMore;) {
      const cursor = await getCursor(database, profileId);
      const page = await unwrapResponse(
        api.GET('/profiles/{profileId}/changes', {
          params: { path: { profileId }, query: { cursor } },
        }),
      );
      for (const collection of await storeChangePage(database, page)) collections.add(collection);
      hasMore = page.hasMore;
    }
  } finally {
    if (collections.size > 0) database.publishChange({ profileId, collections: [...collections] });
  }
}

/** Stores every change since the profile's cursor, and re-sends what a restored server has lost. */
export async function pullChanges(context: SyncContext, profileId: string): Promise<void> {
  await pullPages(context, profileId);

  if (await requeueLostRecords(context.database, profileId, context.createUuid)) {
    await pushChanges(context, profileId);
    await pullChanges(context, profileId);
  }
}
