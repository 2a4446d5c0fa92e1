import type { ApiClient } from '../../api/apiTypes';
import { unwrapResponse } from '../../api/unwrapResponse';
import type { ChangePage } from '../../storage/changePages';

// Ids are random, so each transaction rewrites much of their index. Fewer transactions are faster,
// but a save waits for the one in progress.
const RECORD_COUNT_PER_TRANSACTION = 2000;

function fetchPage(api: ApiClient, profileId: string, cursor?: string): Promise<ChangePage> {
  const params = { path: { profileId }, query: { cursor } };
  return unwrapResponse(api.GET('/profiles/{profileId}/changes', { params }));
}

/**
 * Fetches consecutive pages after `cursor` and merges them into one. Only the first request can
 * reject: a later page that fails, or that starts over, is left to the next call.
 */
export async function fetchChanges(
  api: ApiClient,
  profileId: string,
  cursor?: string,
): Promise<ChangePage> {
  let merged = await fetchPage(api, profileId, cursor);
  while (merged.hasMore && merged.items.length < RECORD_COUNT_PER_TRANSACTION) {
    const page = await fetchPage(api, profileId, merged.cursor).catch(() => null);
    if (!page || page.isReset) break;
    merged = { ...page, isReset: merged.isReset, items: [...merged.items, ...page.items] };
  }
  return merged;
}
