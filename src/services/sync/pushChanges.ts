import { ApiError } from '../../api/ApiError';
import {
  acknowledgeOutboxItem,
  findNextOutboxItem,
  markOutboxItemFailed,
} from '../../storage/outbox';
import type { RecordKey, StoredCollection } from '../../storage/recordTypes';
import { sendOutboxItem } from './sendOutboxItem';
import type { SyncContext } from './syncContext';
import { isConnectionError, isForbidden, isPermanentRefusal } from './syncErrors';

/** Bounds the requests of one sync during an outage. */
const MAX_SERVER_ERROR_COUNT_PER_COLLECTION = 3;

type DeferredRecord = RecordKey & { error: ApiError };

/** A 403 can concern one route only, as when a former owner withdraws consent. */
function listBlockedCollections(deferredRecords: readonly DeferredRecord[]): StoredCollection[] {
  const countErrors = (name: StoredCollection) =>
    deferredRecords.filter(({ collection }) => collection === name).length;
  return deferredRecords
    .filter(
      ({ collection, error }) =>
        isForbidden(error) || countErrors(collection) >= MAX_SERVER_ERROR_COUNT_PER_COLLECTION,
    )
    .map(({ collection }) => collection);
}

/**
 * Sends a profile's pending items in order. A record that gets a 403 or a 5xx waits for the next
 * sync, and the others continue. Throws the first error that left an item pending.
 */
export async function pushChanges(
  { api, database }: SyncContext,
  profileId: string,
): Promise<void> {
  const deferredRecords: DeferredRecord[] = [];

  for (;;) {
    const item = await findNextOutboxItem(database, profileId, {
      collections: listBlockedCollections(deferredRecords),
      records: deferredRecords,
    });
    if (!item) break;
    try {
      await acknowledgeOutboxItem(database, item, await sendOutboxItem(api, item));
    } catch (error) {
      if (!(error instanceof ApiError) || isConnectionError(error)) throw error;
      if (isPermanentRefusal(error)) {
        const { code, status, fields } = error;
        await markOutboxItemFailed(database, item, { code, status, fields });
      } else {
        deferredRecords.push({ profileId, collection: item.collection, id: item.id, error });
      }
    }
  }
  if (deferredRecords[0]) throw deferredRecords[0].error;
}
