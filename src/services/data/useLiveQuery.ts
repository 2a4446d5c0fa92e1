import { useContext, useSyncExternalStore } from 'react';

import type { LiveQuery } from './liveQuery';
import type { LocalQuery } from './localQuery';
import { QueryPauseContext } from './queryPauseContext';

function skipSubscription(): () => void {
  return () => undefined;
}

/** `query` must be memoized. A new query starts as loading, so no earlier rows show through. */
export function useLiveQuery<Data>(query: LiveQuery<Data>): LocalQuery<Data> {
  const isPaused = useContext(QueryPauseContext);
  return useSyncExternalStore(isPaused ? skipSubscription : query.subscribe, query.getResult);
}
