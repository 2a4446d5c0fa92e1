import { ApiError } from '../../api/ApiError';
import {
  acknowledgeOutboxItem,
  findNextOutboxItem,
  markOutboxItemFailed,
} from '../../storage/outbox';
import type { StoredCollection } from '../../storage/recordTypes';
import { sendOutboxItem } from './sendOutboxItem';
import type { SyncContext } from './syncContext';
import { isForbidden, isPermanentRefusal } from './syncErrors';

/** Sends a profile's pending items in order. Throws the error that left any of them pending. */
export async function pushChanges(
  { api, database }: SyncContext,
  profileId: string,
): Promise<void> {
  // A 403 can concern one route only, as when a former owner withdraws consent.
  const forbiddenCollections: StoredCollection[] = [];
  let forbiddenError: ApiError | null = null;

  for (;;) {
    const item = await findNextOutboxItem(database, profileId, forbiddenCollections);
    if (!item) break;

    try {
      await acknowledgeOutboxItem(database, item, await sendOutboxItem(api, item));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;

      if (isForbidden(error)) {
        forbiddenCollections.push(item.collection);
        forbiddenError = error;
      } else if (isPermanentRefusal(error)) {
        const { code, status, fields } = error;
        await markOutboxItemFailed(database, item, { code, status, fields });
      } else {
        throw error;
      }
    }
  }

  if (forbiddenError) throw forbiddenError;
}
