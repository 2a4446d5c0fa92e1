import type { Connectivity } from '../../platform/connectivity/Connectivity';
import type { Account } from '../session/account';
import type { SyncResult } from './runSync';

const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;

type SyncScheduler = {
  /** Polling and retries run only in the foreground. */
  setForeground(isForeground: boolean): void;
  stop(): void;
};

/** Doubles with each failure up to the poll interval. Jitter spreads the retries of many phones. */
function calculateRetryDelayMs(failureCount: number, retryAfterSeconds: number): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
  return Math.max(backoffMs * (0.5 + Math.random() / 2), retryAfterSeconds * 1000);
}

/** Syncs at once, then after each local change, reconnection and return to the foreground. */
export function startSyncScheduler(account: Account, connectivity: Connectivity): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isForeground = true;
  let isStopped = false;

  function scheduleNextSync({ hasSyncFailed, retryAfterSeconds }: SyncResult): void {
    clearTimeout(timer);
    failureCount = hasSyncFailed ? failureCount + 1 : 0;
    if (isStopped || !isForeground) return;

    const delayMs = hasSyncFailed
      ? calculateRetryDelayMs(failureCount, retryAfterSeconds)
      : POLL_INTERVAL_MS;
    timer = setTimeout(requestSync, delayMs);
  }

  // It runs while reported offline too: the request fails at once, and the report can be wrong.
  function requestSync(): void {
    clearTimeout(timer);
    void account.sync.syncNow().then(scheduleNextSync);
  }

  const unsubscribeFromRecords = account.records.subscribe(({ hasQueuedItems }) => {
    if (hasQueuedItems) requestSync();
  });
  const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
    const hasReconnected = isOnline && !account.state.getState().isOnline;
    account.state.setState({ isOnline });
    if (!hasReconnected) return;

    failureCount = 0;
    requestSync();
  });
  requestSync();

  return {
    setForeground(value) {
      isForeground = value;
      if (isForeground) requestSync();
      else clearTimeout(timer);
    },

    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFromRecords();
      unsubscribeFromConnectivity();
    },
  };
}
