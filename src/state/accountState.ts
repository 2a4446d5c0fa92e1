import type { StoreApi } from 'zustand/vanilla';

import type { AccountSnapshot } from '../storage/accountSnapshot';

/** A failure that leaves items pending and is shown inline. Being offline is not one. */
export type SyncError = 'server' | 'forbidden' | 'storage';

export type SyncProgress = {
  isOnline: boolean;
  isSyncing: boolean;
  /** True when the last sync left work to retry, for any reason. */
  hasSyncFailed: boolean;
  /** The last sync's error that concerns no single profile. */
  accountError: SyncError | null;
  /** Keyed by profile id. */
  profileErrors: Record<string, SyncError>;
};

export type AccountState = AccountSnapshot & SyncProgress & { activeProfileId: string | null };

export type AccountStateStore = StoreApi<AccountState>;

export const INITIAL_SYNC_PROGRESS: SyncProgress = {
  isOnline: true,
  isSyncing: false,
  hasSyncFailed: false,
  accountError: null,
  profileErrors: {},
};
