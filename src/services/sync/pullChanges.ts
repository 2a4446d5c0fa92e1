import { getCursor, storeChangePage, type ChangePage } from '../../storage/changePages';
import { requeueLostRecords } from '../../storage/lostRecords';
import type { StoredCollection } from '../../storage/recordTypes';
import { fetchChanges } from './fetchChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';

/** Publishes once, also after a failure, so that screens do not query again for every page. */
async function pullPages({ api, database }: SyncContext, profileId: string): Promise<void> {
  const collections = new Set<StoredCollection>();
  try {
    let request: Promise<ChangePage> | null = fetchChanges(
      api,
      profileId,
      await getCursor(database, profileId),
    );
    while (request) {
      const page: ChangePage = await request;
      // The next page downloads while this one is stored. It is not awaited if storing fails.
      request = page.hasMore ? fetchChanges(api, profileId, page.cursor) : null;
      request?.catch(() => undefined);
      for (const collection of await storeChangePage(database, page)) collections.add(collection);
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
