import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../session/useAccount';
import { useAccountState } from '../session/useAccountState';
import type { SyncEngine } from './syncEngine';
import { getSyncStatus, type SyncStatus } from './syncStatus';

/**
 * Describes the account, and its active profile if there is one. The caller renders several times
 * per sync, so a screen uses `useSyncNow`, `useIsOnline` or `useHasCompletedFirstPull` if it can.
 */
export function useSyncStatus(): SyncStatus & Pick<SyncEngine, 'syncNow'> {
  const { syncNow } = useAccount().sync;
  const status = useAccountState(
    useShallow((state) => getSyncStatus(state, state.activeProfileId)),
  );
  return useMemo(() => ({ ...status, syncNow }), [status, syncNow]);
}
