import type { AccountStateStore } from '../../state/accountState';
import { createCoalescedTask } from '../data/coalescedTask';
import { runSync, type SyncResult } from './runSync';
import type { SyncContext } from './syncContext';

export type SyncEngine = {
  /** Resolves after a complete sync that started after the call. Never rejects. */
  syncNow(): Promise<SyncResult>;
  /** Resolves when the sync in progress, if any, has ended. */
  waitForCurrentSync(): Promise<unknown>;
};

export function createSyncEngine(
  context: SyncContext,
  state: AccountStateStore,
  reloadSnapshot: () => Promise<void>,
): SyncEngine {
  let currentSync: Promise<unknown> = Promise.resolve();

  async function runAndPublishSync(): Promise<SyncResult> {
    state.setState({ isSyncing: true });
    const result = await runSync(context, state.getState().activeProfileId);
    await reloadSnapshot();

    const { retryAfterSeconds, ...progress } = result;
    state.setState({ ...progress, isSyncing: false });
    return result;
  }

  return {
    syncNow: createCoalescedTask(() => (currentSync = runAndPublishSync())),
    waitForCurrentSync: () => currentSync,
  };
}
