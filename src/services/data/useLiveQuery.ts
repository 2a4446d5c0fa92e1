import { useSyncExternalStore } from 'react';

import type { LiveQuery } from './liveQuery';
import type { LocalQuery } from './localQuery';

/** `query` must be memoized. A new query starts as loading, so no earlier rows show through. */
export function useLiveQuery<Data>(query: LiveQuery<Data>): LocalQuery<Data> {
  return useSyncExternalStore(query.subscribe, query.getResult);
}
